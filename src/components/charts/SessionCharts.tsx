import { memo, type ReactNode } from 'react';

import { RouteThumbnail } from '@/components/route-map/RouteThumbnail';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Surface } from '@/components/ui/Surface';
import type { Session } from '@/domain/session/session';
import { useSettings } from '@/hooks/use-settings';
import type { SessionAnalysis } from '@/workflows/session-analysis';

import { Chart } from './Chart';
import { definePaceChart, defineSensorCharts, type ChartDefinition } from './chart-definitions';
import type { Cursor } from './cursor';

const PLOT_HEIGHT = 108;

interface SessionChartsProps {
  session: Session;
  analysis: SessionAnalysis;
  cursor: Cursor;
}

export const SessionCharts = memo(function SessionCharts({
  session,
  analysis: { charts, timeline, route },
  cursor,
}: SessionChartsProps): ReactNode {
  const { paceUnit } = useSettings();
  const renderCard = (chart: ChartDefinition): ReactNode => (
    <Surface key={chart.title}>
      <Chart
        chart={chart}
        timeline={timeline}
        cursor={cursor}
        plotHeight={PLOT_HEIGHT}
        accessory={
          route && <RouteThumbnail drawing={route.thumbnail} cursor={cursor} tone={chart.tone} />
        }
      />
    </Surface>
  );
  return (
    <>
      {charts.pace && renderCard(definePaceChart(session, charts.pace, paceUnit))}
      {!charts.pace && route && (
        <ListGroup>
          <ListItem
            icon="chart-line"
            tone="textSecondary"
            title="No pace chart"
            subtitle="The boat didn’t move far enough to measure a pace."
          />
        </ListGroup>
      )}
      {defineSensorCharts(session, charts).map(renderCard)}
    </>
  );
});
