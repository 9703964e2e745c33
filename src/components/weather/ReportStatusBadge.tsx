import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { isFresh } from '@/domain/weather/report-cache';
import { formatReportTime } from '@/domain/weather/weather-labels';
import type { WeatherReport } from '@/domain/weather/weather-report';
import type { WeatherProblem } from '@/hooks/use-weather';

type TemporaryProblem = Exclude<WeatherProblem, 'notConfigured'>;

const PROBLEM_BADGES: Record<TemporaryProblem, { label: string; icon: IconName }> = {
  offline: { label: 'Offline', icon: 'cloud-off-outline' },
  noPosition: { label: 'No position', icon: 'crosshairs-question' },
  failed: { label: 'Not updated', icon: 'cloud-alert-outline' },
};

interface ReportStatusBadgeProps {
  report: WeatherReport;
  problem: TemporaryProblem | null;
  now: number;
}

export function ReportStatusBadge({ report, problem, now }: ReportStatusBadgeProps): ReactNode {
  const time = formatReportTime(report.fetchedAt, now);
  if (problem) {
    const { label, icon } = PROBLEM_BADGES[problem];
    return <Badge tone="warning" icon={icon} label={`${label} · as of ${time}`} />;
  }
  if (!isFresh(report, now)) {
    return <Badge icon="refresh" label={`Updating · as of ${time}`} />;
  }
  return <Badge icon="clock-outline" label={`Updated ${time}`} />;
}
