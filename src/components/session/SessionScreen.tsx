import { useMemo, type ReactNode } from 'react';

import { ConflictNotice } from '@/components/account/ConflictNotice';
import { SessionConnections } from '@/components/connections/SessionConnections';
import { SessionPersonalBests } from '@/components/progress/SessionPersonalBests';
import { PaceLegend } from '@/components/route-map/PaceLegend';
import { RouteMap } from '@/components/route-map/RouteMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { MapWindArrow } from '@/components/wind/MapWindArrow';
import { SessionWind } from '@/components/wind/SessionWind';
import { buildRouteGeometry } from '@/domain/map/route-geometry';
import type { TrackPoint } from '@/domain/series/series';
import type { Session } from '@/domain/session/session';
import {
  formatFlagLabel,
  formatSessionStart,
  formatSessionTitle,
} from '@/domain/session/session-labels';
import { computePaceBands } from '@/domain/track/pace-bands';
import { buildTrackProfile } from '@/domain/track/track-profile';
import { useSessionSeries } from '@/hooks/use-session-series';
import { useSession } from '@/hooks/use-sessions';

import { SessionStats } from './SessionStats';

function RouteCard({
  session,
  points,
}: {
  session: Session;
  points: readonly TrackPoint[];
}): ReactNode {
  const { bands, geometry } = useMemo(() => {
    const profile = buildTrackProfile(points);
    const paceBands = computePaceBands(profile);
    return { bands: paceBands, geometry: buildRouteGeometry(points, profile, paceBands) };
  }, [points]);
  return (
    <Surface isPadded={false}>
      <RouteMap geometry={geometry} flags={session.flags} height={300} />
      {session.wind && <MapWindArrow wind={session.wind} />}
      <PaceLegend bands={bands} />
    </Surface>
  );
}

function SessionContent({ session }: { session: Session }): ReactNode {
  const result = useSessionSeries(session);
  const points = result.status === 'ready' ? result.series.points : [];
  return (
    <>
      <ConflictNotice session={session} />
      {points.length > 0 && <RouteCard session={session} points={points} />}
      <SessionStats session={session} />
      <SessionPersonalBests session={session} />
      {session.wind && <SessionWind wind={session.wind} points={points} />}
      {session.flags.length > 0 && (
        <Section title="Flags">
          <ListGroup>
            {session.flags.map((flag, index) => (
              <ListItem
                key={flag.id}
                icon="flag-variant"
                tone="textPrimary"
                title={formatFlagLabel(flag, index)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <SessionConnections session={session} />
    </>
  );
}

export function SessionScreen({
  sessionId,
  footer,
}: {
  sessionId: string;
  footer?: ReactNode;
}): ReactNode {
  const session = useSession(sessionId);
  if (!session) {
    return (
      <ScrollScreen header={<NavigationHeader title="Paddle" />}>
        <EmptyState
          icon="map-marker-question-outline"
          title="Paddle not found"
          message="It may have been deleted."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={formatSessionTitle(session)}
          subtitle={formatSessionStart(session)}
        />
      }
      footer={footer}
    >
      <SessionContent session={session} />
    </ScrollScreen>
  );
}
