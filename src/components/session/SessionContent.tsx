import { useMemo, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ConflictNotice } from '@/components/account/ConflictNotice';
import { SessionCharts } from '@/components/charts/SessionCharts';
import { SessionPersonalBests } from '@/components/progress/SessionPersonalBests';
import { SessionWind } from '@/components/wind/SessionWind';
import type { Session } from '@/domain/session/session';
import type { AnalysisResult } from '@/hooks/use-session-analysis';

import { FlagList } from './FlagList';
import { FullScreenMap } from './FullScreenMap';
import { RouteCard } from './RouteCard';
import { SessionStats } from './SessionStats';
import { SplitsCard } from './SplitsCard';

interface SessionContentProps {
  session: Session;
  result: AnalysisResult;
  onRetry: () => void;
}

/** The map, stats, charts, splits and flags, which share one cursor. */
export function SessionContent({ session, result, onRetry }: SessionContentProps): ReactNode {
  const cursor = useSharedValue<number | null>(null);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [highlightedFlagId, setHighlightedFlagId] = useState<string | null>(null);

  const { analysis } = result;
  const { flags, wind } = session;
  const route = analysis?.route ?? null;
  const mapContent = useMemo(
    () => route && { route, flags, wind, highlightedFlagId, cursor },
    [route, flags, wind, highlightedFlagId, cursor],
  );
  const openMap = (flagId: string | null): void => {
    setHighlightedFlagId(flagId);
    setIsMapOpen(true);
  };

  return (
    <>
      <ConflictNotice session={session} />
      <RouteCard
        result={result}
        content={mapContent}
        onExpand={() => openMap(null)}
        onRetry={onRetry}
      />
      <SessionStats session={session} />
      <SessionPersonalBests session={session} />
      {wind && <SessionWind wind={wind} points={analysis?.series.points ?? []} />}
      {analysis && <SessionCharts session={session} analysis={analysis} cursor={cursor} />}
      {analysis && <SplitsCard analysis={analysis} />}
      <FlagList
        session={session}
        timeline={analysis?.timeline}
        onShowFlag={route ? openMap : undefined}
      />
      {isMapOpen && analysis && mapContent && (
        <FullScreenMap
          session={session}
          analysis={analysis}
          content={mapContent}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}
