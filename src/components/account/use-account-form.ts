import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { z } from 'zod';

import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { AuthError, type AuthErrorCode } from '@/services/auth/auth-service';

const AUTH_ERROR_MESSAGES: Record<AuthErrorCode, string> = {
  accountDisabled: 'This account has been turned off. You can still record on this phone.',
  emailInUse: 'That email already has an account. Go back and sign in.',
  invalidCredentials: 'That email and password don’t match. Check them and try again.',
  invalidEmail: 'That email address doesn’t look right. Check it and try again.',
  signInExpired: 'Your sign-in has ended. Sign in again first.',
  timeout: 'This is taking longer than usual. Check your connection and try again.',
  tooManyAttempts: 'Too many tries. Wait a few minutes, then try again.',
  unknown: 'Something went wrong on our side. Try again in a moment.',
  unreachable: 'Can’t reach Wakeline. Check your connection and try again.',
  weakPassword: 'That password is too easy to guess. Try a longer one.',
};

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
  /** Replaces the default message of each listed code. */
  errorMessages?: Partial<Record<AuthErrorCode, string>>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last request failed. Validation errors appear beside their fields. */
  errorMessage: string | undefined;
}

type AccountForm<Values extends FieldValues> = FormSubmission &
  Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setFocus'>;

/** Validates a form, sends it once at a time, and describes a failure in the paddler's words. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorMessages,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const { errors, isSubmitting } = formState;

  const sendValues = async (values: Values): Promise<void> => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const messages = { ...AUTH_ERROR_MESSAGES, ...errorMessages };
      const message = error instanceof AuthError ? messages[error.code] : STORAGE_ERROR_MESSAGE;
      setError('root', { message });
      AccessibilityInfo.announceForAccessibility(message);
    }
  };
  const submitForm = (): void => {
    if (!isSubmitting) void handleSubmit(sendValues)();
  };
  return {
    control,
    getValues,
    setFocus,
    submitForm,
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
