import type { ImageSharing } from './image-sharing';

export const viewShotImageSharing: ImageSharing = {};
