import { useCallback, useEffect, useRef, useState } from 'react';

import { MAX_NOTES_LENGTH, type Session } from '@/domain/session/session';
import { truncateText } from '@/domain/text';

import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/** Every save syncs the whole session, so a short pause in typing does not save. */
const IDLE_SAVE_DELAY_MS = 3000;

export interface NotesDraft {
  /** The typed text until it is stored, then the session's notes. */
  text: string;
  hasSaveFailed: boolean;
  changeText: (text: string) => void;
  saveText: () => void;
}

/** Also saves after a pause in typing, when the app leaves the foreground, and on unmount. */
export function useNotesDraft({ id, notes }: Session): NotesDraft {
  const { sessionStore, services } = useRuntime();
  const showToast = useToast();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, because the cleanup on unmount cannot read the latest state.
  const unsavedText = useRef<string | null>(null);

  const saveText = useCallback(() => {
    const text = unsavedText.current;
    if (text === null) return;
    unsavedText.current = null;
    sessionStore
      .editSession(id, () => ({ notes: text }))
      .then(
        () => {
          setHasSaveFailed(false);
          setDraft((currentDraft) => (currentDraft === text ? null : currentDraft));
        },
        () => {
          unsavedText.current ??= text;
          setHasSaveFailed(true);
          showToast('Your notes weren’t saved. Free up some space on your phone.');
        },
      );
  }, [sessionStore, id, showToast]);

  useEffect(() => {
    const unsubscribe = services.appLifecycle.addListener(saveText);
    return () => {
      unsubscribe();
      saveText();
    };
  }, [services, saveText]);

  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(saveText, IDLE_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, saveText]);

  const changeText = (text: string): void => {
    unsavedText.current = truncateText(text, MAX_NOTES_LENGTH);
    setDraft(unsavedText.current);
  };
  return { text: draft ?? notes, hasSaveFailed, changeText, saveText };
}
