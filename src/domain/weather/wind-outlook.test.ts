import { START_TIME } from '@tests/support/test-data';
import { createReport } from '@tests/support/weather-data';

import { HOUR_MS } from './weather-report';
import { describeWindOutlook } from './wind-outlook';

function createReportWithSpeeds(hourlySpeedsMps) {
  return createReport({ hours: hourlySpeedsMps.map((windMps) => ({ windMps })) });
}

describe('describeWindOutlook', () => {
  it('gives no trend for a steady wind', () => {
    expect(describeWindOutlook(createReport(), START_TIME, 'kmh')).toMatchObject({
      title: '18 km/h from the southwest',
      subtitle: 'Gusts to 27 km/h',
    });
  });

  it('gives the hour by which the wind eases', () => {
    const { subtitle } = describeWindOutlook(createReportWithSpeeds([5, 4, 3]), START_TIME, 'kmh');

    expect(subtitle).toBe('Gusts to 27 km/h, easing by 09:00');
  });

  it('warns of an increase that follows a decrease', () => {
    const report = createReportWithSpeeds([5, 2, 4, 9]);

    expect(describeWindOutlook(report, START_TIME, 'kmh').subtitle).toContain('building by 10:00');
  });

  it('does not take a missing hour for a decrease', () => {
    const report = createReportWithSpeeds([5, null]);

    expect(describeWindOutlook(report, START_TIME, 'kmh').subtitle).toBe('Gusts to 27 km/h');
  });

  it('gives the nearest hour and the age of a stale report', () => {
    const report = createReportWithSpeeds([5, 5, 5, 10]);

    const outlook = describeWindOutlook(report, START_TIME + 3 * HOUR_MS, 'kmh');

    expect(outlook.title).toBe('36 km/h from the southwest');
    expect(outlook.subtitle).toContain('Forecast from 3 hours ago');
  });

  it('returns null when the speed is missing', () => {
    const report = createReport({ current: { windMps: null } });

    expect(describeWindOutlook(report, START_TIME, 'kmh')).toBeNull();
  });
});
