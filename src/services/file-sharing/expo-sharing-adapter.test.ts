import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from './expo-sharing-adapter';
import { GPX_FILE_TYPE } from './file-sharing';

const FILE_URI = 'file:///cache/kayak.gpx';
const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, fileName) {
      this.uri = `${directory}/${fileName}`;
    }
    create({ overwrite } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
      mockFiles.set(this.uri, '');
    }
    write(content, { append } = {}) {
      mockFiles.set(this.uri, append ? mockFiles.get(this.uri) + content : content);
    }
  },
}));

beforeEach(() => mockFiles.clear());

describe('expoFileSharing', () => {
  it('appends each part to the file', () => {
    const file = expoFileSharing.createFile('kayak.gpx', GPX_FILE_TYPE);

    file.appendContent('<gpx>');
    file.appendContent('</gpx>');

    expect(mockFiles.get(FILE_URI)).toBe('<gpx></gpx>');
  });

  it('replaces an earlier file with the same name', () => {
    mockFiles.set(FILE_URI, 'earlier export');

    expoFileSharing.createFile('kayak.gpx', GPX_FILE_TYPE);

    expect(mockFiles.get(FILE_URI)).toBe('');
  });

  it('offers the file with its MIME type and UTI', async () => {
    await expoFileSharing.createFile('kayak.gpx', GPX_FILE_TYPE).openShareSheet();

    expect(shareAsync).toHaveBeenCalledWith(
      FILE_URI,
      expect.objectContaining({ mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' }),
    );
  });
});
