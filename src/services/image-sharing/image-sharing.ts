export interface ImageSharing {}
