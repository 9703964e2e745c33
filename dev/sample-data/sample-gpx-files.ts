import { writeGpx } from '@/domain/gpx/write-gpx';
import { buildSession } from '@/domain/session/build-session';
import type { PaddleType } from '@/domain/session/session';
import type { PickedFile } from '@/services/file-picker/file-picker';

import { createFakePickedFile } from '../fakes/fake-file-picker';
import type { RouteKind } from './sample-routes';
import { createSampleSessionInput } from './sample-session';

function createSampleGpx(type: PaddleType, routeKind: RouteKind, dayOfMonth: number): string {
  const input = createSampleSessionInput({
    seed: dayOfMonth,
    type,
    source: 'watch',
    routeKind,
    startTime: Date.UTC(2025, 7, dayOfMonth, 8),
    durationSec: 3600,
    sampleIntervalSec: 3,
    flagLabels: ['Heron'],
  });
  return writeGpx(buildSession(input).session, input.series);
}

/** Returns a batch with every kind of result: imported, without a type, duplicate and rejected. */
export function createSampleGpxFiles(): PickedFile[] {
  const kayakGpx = createSampleGpx('kayak', 'lake', 9);
  const crewGpx = createSampleGpx('crew', 'river', 12);
  const untypedGpx = createSampleGpx('sup', 'coast', 17).replace(/<(type|name)>.*?<\/\1>/g, '');
  return [
    createFakePickedFile('activity_19930412.gpx', kayakGpx),
    createFakePickedFile('Morning_Row.gpx', crewGpx),
    createFakePickedFile('Planned loop.gpx', kayakGpx.replace(/<time>.*?<\/time>/g, '')),
    createFakePickedFile('route_2025-08-17_9.00am.gpx', untypedGpx),
    createFakePickedFile('activity_19930412 (1).gpx', kayakGpx),
    createFakePickedFile('Evening_Row.gpx', crewGpx.slice(0, 5000)),
    createFakePickedFile('Regatta.tcx', '<TrainingCenterDatabase></TrainingCenterDatabase>'),
  ];
}
