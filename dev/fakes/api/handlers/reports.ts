import type {HttpHandler} from 'msw';
import type {Report, ReportFigures} from '../../../../src/services/api';
import {TODAY} from '../builders';
import {createHandler} from '../createHandler';

export function buildFigures(
  overrides: Partial<ReportFigures> = {},
): ReportFigures {
  return {
    revenue: 0,
    doneJobCount: 0,
    missedVisitCount: 0,
    onTimeRate: null,
    firstVisitResolutionRate: null,
    averageRating: null,
    ratingCount: 0,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    fromDate: TODAY,
    toDate: TODAY,
    totals: buildFigures(),
    interval: 'day',
    revenueSeries: [{date: TODAY, revenue: 0}],
    engineers: [],
    ...overrides,
  };
}

export const reportsHandlers: HttpHandler[] = [
  createHandler('getReport', () => buildReport()),
  createHandler('createExportLink', () => ({
    url: 'https://coolside.example/reports/exports?token=signed',
  })),
];
