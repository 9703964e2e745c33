import { fireEvent, screen } from 'expo-router/testing-library';

import { readGpxDocument } from '@tests/support/gpx-document';
import { pressButton } from '@tests/support/render-app';
import { renderSessionDetail } from '@tests/support/render-session';
import { createFlag } from '@tests/support/test-data';
import { createPoint } from '@tests/support/test-tracks';

function readSharedDocument({ fileSharing }) {
  return readGpxDocument(fileSharing.sharedFiles[0].parts.join(''));
}

describe('acceptance check 8: GPX export', () => {
  it('offers a GPX 1.1 file with all points and 2 waypoints', async () => {
    const { services } = await renderSessionDetail({
      flags: [createFlag(100, 250, 'Heron'), createFlag(300, 750, 'A & B <3 "🦆"')],
    });

    await pressButton('Export GPX');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'kayak-2026-06-13.gpx', fileType: { mimeType: 'application/gpx+xml' } },
    ]);
    const document = readSharedDocument(services);
    expect(document).toMatchObject({
      version: '1.1',
      xmlns: 'http://www.topografix.com/GPX/1/1',
      wpt: [{ name: 'Heron' }, { name: 'A & B <3 "🦆"' }],
    });
    expect(document.trk.trkseg[0].trkpt).toHaveLength(401);
  });

  it('includes notes that are still being typed', async () => {
    const { services } = await renderSessionDetail();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Flat calm');

    await pressButton('Export GPX');

    expect(readSharedDocument(services).trk.desc).toBe('Flat calm');
  });

  it('says "Not enough route data" below 2 points', async () => {
    const { services } = await renderSessionDetail({ points: [createPoint(0, 0, 0)] });

    await pressButton('Export GPX');

    expect(screen.getByText('Not enough route data')).toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  it('reports a file that cannot be written', async () => {
    const { services } = await renderSessionDetail();
    services.fileSharing.isFull = true;

    await pressButton('Export GPX');

    expect(screen.getByText(/^Couldn’t export this paddle/)).toBeOnTheScreen();
  });
});
