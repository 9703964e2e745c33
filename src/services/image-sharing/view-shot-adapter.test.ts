import { shareAsync } from 'expo-sharing';

import { viewShotImageSharing } from './view-shot-adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view, { fileName, format }) => `file:///cache/${fileName}.${format}`,
}));

describe('viewShotImageSharing', () => {
  it('offers the captured file as a PNG', async () => {
    await viewShotImageSharing.shareView({}, 'kayak-2026-06-13');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/kayak-2026-06-13.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});
