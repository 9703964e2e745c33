export interface TextSharing {}
