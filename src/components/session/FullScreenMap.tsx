import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { definePaceChart } from '@/components/charts/chart-definitions';
import { PaceLegend } from '@/components/route-map/PaceLegend';
import type { MapContent } from '@/components/route-map/RouteLayers';
import { ZoomableMap } from '@/components/route-map/ZoomableMap';
import { formatTimelinePosition } from '@/domain/charts/timeline';
import type { Session } from '@/domain/session/session';
import {
  formatFlagLabel,
  formatSessionStart,
  formatSessionTitle,
} from '@/domain/session/session-labels';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';
import type { SessionAnalysis } from '@/workflows/session-analysis';

import { FullScreenModal } from './FullScreenModal';

const PLOT_HEIGHT = 68;

interface FullScreenMapProps {
  session: Session;
  analysis: SessionAnalysis;
  content: MapContent;
  onClose: () => void;
}

export function FullScreenMap({
  session,
  analysis: { bands, charts, timeline },
  content,
  onClose,
}: FullScreenMapProps): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const { isShort } = useCompactLayout();
  const flag = session.flags.find(({ id }) => id === content.highlightedFlagId);
  const heading = flag
    ? {
        title: formatFlagLabel(flag, session.flags.indexOf(flag)),
        subtitle: formatTimelinePosition(timeline, flag.t, distanceUnit),
      }
    : { title: formatSessionTitle(session), subtitle: formatSessionStart(session) };

  return (
    <FullScreenModal {...heading} onClose={onClose}>
      <ZoomableMap content={content} />
      <PaceLegend bands={bands} />
      {charts.pace && !isShort && (
        <View style={styles.chart}>
          <Chart
            chart={definePaceChart(session, charts.pace, paceUnit)}
            timeline={timeline}
            cursor={content.cursor}
            plotHeight={PLOT_HEIGHT}
          />
        </View>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.lg },
});
