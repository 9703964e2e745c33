import { useEffect, useState } from 'react';

import type { Session } from '@/domain/session/session';
import { analyzeSession, type SessionAnalysis } from '@/workflows/session-analysis';

import { useRuntime } from './use-runtime';

export type AnalysisResult =
  | { status: 'loading' | 'unreadable'; analysis: null }
  | { status: 'ready'; analysis: SessionAnalysis };

const LOADING_RESULT: AnalysisResult = { status: 'loading', analysis: null };

/** Reads and analyses a session's series once. Editing the summary does not read them again. */
export function useSessionAnalysis({
  id,
  chunkCount,
  startedAt,
  elapsedSec,
}: Session): [result: AnalysisResult, retryLoad: () => void] {
  const { sessionStore } = useRuntime();
  const [result, setResult] = useState(LOADING_RESULT);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const publishResult = (nextResult: AnalysisResult): void => {
      if (!controller.signal.aborted) setResult(nextResult);
    };
    sessionStore
      .readChunks({ id, chunkCount })
      .then((chunks) => analyzeSession({ startedAt, elapsedSec }, chunks, controller.signal))
      .then(
        (analysis) => publishResult({ status: 'ready', analysis }),
        () => publishResult({ status: 'unreadable', analysis: null }),
      );
    return () => controller.abort();
  }, [sessionStore, id, chunkCount, startedAt, elapsedSec, retryCount]);

  const retryLoad = (): void => {
    setResult(LOADING_RESULT);
    setRetryCount(retryCount + 1);
  };
  return [result, retryLoad];
}
