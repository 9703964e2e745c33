import type { ReactNode } from 'react';

import { RestoreButton } from '@/components/account/RestoreButton';
import { PaceLegend } from '@/components/route-map/PaceLegend';
import type { MapContent } from '@/components/route-map/RouteLayers';
import { RouteMap } from '@/components/route-map/RouteMap';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Surface } from '@/components/ui/Surface';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { AnalysisResult } from '@/hooks/use-session-analysis';

const MAP_HEIGHTS = { regular: 300, short: 230 };
/** The legend and the card's border. The loading card includes them, so that nothing shifts. */
const LEGEND_HEIGHT = 54;

interface RouteCardProps {
  result: AnalysisResult;
  /** Null until `result` is ready, and for a session without points. */
  content: MapContent | null;
  onExpand: () => void;
  onRetry: () => void;
}

export function RouteCard({ result, content, onExpand, onRetry }: RouteCardProps): ReactNode {
  const mapHeight = useCompactLayout().isShort ? MAP_HEIGHTS.short : MAP_HEIGHTS.regular;
  if (result.status === 'loading') {
    return (
      <Surface style={{ height: mapHeight + LEGEND_HEIGHT }}>
        <LoadingState message="Drawing your route…" />
      </Surface>
    );
  }
  if (result.status !== 'ready') {
    return (
      <NoticeCard
        icon="map-marker-alert-outline"
        title="Couldn’t read this route"
        message="The map, charts and splits can’t be shown. Your totals, flags and notes are safe, and nothing has been deleted."
      >
        <RestoreButton onRestored={onRetry} />
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      </NoticeCard>
    );
  }
  if (!content) {
    return (
      <NoticeCard
        icon="map-marker-off-outline"
        tone="accent"
        title="No route recorded"
        message="There was no GPS signal during this paddle. Next time, wait for GPS before you start."
      />
    );
  }
  return (
    <Surface isPadded={false}>
      <RouteMap content={content} height={mapHeight} onExpand={onExpand} />
      <PaceLegend bands={result.analysis.bands} />
    </Surface>
  );
}
