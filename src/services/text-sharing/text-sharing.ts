export interface TextSharing {
  shareText: (text: string) => Promise<void>;
}
