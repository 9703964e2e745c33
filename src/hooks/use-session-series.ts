import { useEffect, useState } from 'react';

import type { SessionSeries } from '@/domain/series/series';
import type { Session } from '@/domain/session/session';

import { useRuntime } from './use-runtime';

export type SeriesResult =
  { status: 'loading' } | { status: 'unreadable' } | { status: 'ready'; series: SessionSeries };

/** Reads a session's series once. Editing the summary does not read them again. */
export function useSessionSeries({ id, chunkCount }: Session): SeriesResult {
  const { sessionStore } = useRuntime();
  const [loaded, setLoaded] = useState<{ id: string; result: SeriesResult } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const publishResult = (result: SeriesResult): void => {
      if (isCurrent) setLoaded({ id, result });
    };
    sessionStore.readSeries({ id, chunkCount }).then(
      (series) => publishResult({ status: 'ready', series }),
      () => publishResult({ status: 'unreadable' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [sessionStore, id, chunkCount]);

  return loaded?.id === id ? loaded.result : { status: 'loading' };
}
