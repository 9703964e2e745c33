import type { TextSharing } from './text-sharing';

export const nativeTextSharing: TextSharing = {};
