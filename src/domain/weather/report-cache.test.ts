import { ORIGIN, START_TIME } from '@tests/support/test-data';
import { createReport, MINUTE_MS } from '@tests/support/weather-data';

import { addReport, findLocalReport, isFresh } from './report-cache';
import { HOUR_MS } from './weather-report';

describe('addReport', () => {
  it('replaces a report for the same coordinate and half hour', () => {
    const report = createReport({ fetchedAt: START_TIME + 10 * MINUTE_MS });

    expect(addReport([createReport()], report)).toEqual([report]);
  });

  it('keeps an earlier report after the new one', () => {
    const report = createReport({ fetchedAt: START_TIME + HOUR_MS });

    expect(addReport([createReport()], report)).toEqual([report, createReport()]);
  });

  it('drops reports that are over a week older', () => {
    const report = createReport({ fetchedAt: START_TIME + 169 * HOUR_MS });

    expect(addReport([createReport()], report)).toEqual([report]);
  });

  it('holds at most 48 reports', () => {
    const reports = Array.from({ length: 48 }, (_, index) => createReport({ lat: index }));

    expect(addReport(reports, createReport())).toHaveLength(48);
  });
});

describe('findLocalReport', () => {
  it('prefers an older report for the position to a newer distant one', () => {
    const reports = [createReport({ lat: 55, fetchedAt: START_TIME + HOUR_MS }), createReport()];

    expect(findLocalReport(reports, ORIGIN, START_TIME + 2 * HOUR_MS)).toBe(reports[1]);
  });

  it('ignores a report whose hours have all passed', () => {
    expect(findLocalReport([createReport()], ORIGIN, START_TIME + 48 * HOUR_MS)).toBeUndefined();
  });
});

describe('isFresh', () => {
  it('is false after the device clock is set back by an hour', () => {
    expect(isFresh(createReport(), START_TIME - HOUR_MS)).toBe(false);
  });
});
