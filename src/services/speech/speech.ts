export interface Speech {
  /** Speaks over other audio, also with the screen locked. */
  speakText: (text: string) => void;
}
