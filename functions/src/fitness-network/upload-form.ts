import { gzipSync } from 'node:zlib';

import { HttpsError } from 'firebase-functions/https';

import type { UploadRequest } from '@/domain/fitness-network/upload';
import { formatGpxFileName, writeGpx } from '@/domain/gpx/write-gpx';
import type { SessionSeries } from '@/domain/series/series';
import { decodeSeries } from '@/domain/series/series-codec';
import { MIN_ROUTE_POINT_COUNT } from '@/domain/session/build-session';
import type { PaddleType } from '@/domain/session/session';
import { formatSessionTitle } from '@/domain/session/session-labels';

/** A longer file is compressed, to stay within the network's size limit and the request timeout. */
const MAX_UNCOMPRESSED_LENGTH = 5_000_000;

const SPORT_TYPES: Record<PaddleType, string> = {
  kayak: 'Kayaking',
  crew: 'Rowing',
  sup: 'StandUpPaddling',
};

function parseSeries(chunks: string[]): SessionSeries {
  try {
    return decodeSeries(chunks);
  } catch (error) {
    throw new HttpsError('invalid-argument', `chunks cannot be decoded: ${String(error)}`);
  }
}

/** Returns the multipart body of `POST /uploads`. */
export function buildUploadForm({ session, chunks }: UploadRequest): FormData {
  const series = parseSeries(chunks);
  if (series.points.length < MIN_ROUTE_POINT_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `chunks hold fewer than ${MIN_ROUTE_POINT_COUNT} points`,
    );
  }
  // Notes are private, and the network may publish a track's description.
  const gpxSession = { ...session, notes: '' };
  const gpx = writeGpx(gpxSession, series);
  const fileName = formatGpxFileName(gpxSession);

  const form = new FormData();
  form.append('name', formatSessionTitle(session));
  form.append('sport_type', SPORT_TYPES[session.type]);
  form.append('external_id', session.id);
  if (gpx.length <= MAX_UNCOMPRESSED_LENGTH) {
    form.append('data_type', 'gpx');
    form.append('file', new Blob([gpx]), fileName);
  } else {
    form.append('data_type', 'gpx.gz');
    form.append('file', new Blob([gzipSync(gpx)]), `${fileName}.gz`);
  }
  return form;
}
