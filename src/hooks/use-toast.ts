import { createContext, use } from 'react';

export const STORAGE_ERROR_MESSAGE =
  'That change wasn’t saved. Free up some space on your phone and try again.';

export type ToastKind = 'error' | 'success';
export type ShowToast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a brief message. `kind` defaults to `error`. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
