import type {HttpHandler} from 'msw';
import type {FirmOverview} from '../../../../src/services/api';
import {createHandler} from '../createHandler';

export function buildFirmOverview(
  overrides: Partial<FirmOverview> = {},
): FirmOverview {
  return {
    hasServiceTypes: true,
    hasSlots: true,
    hasEngineers: true,
    endingContractCount: 0,
    refundToReviewCount: 0,
    unpaidChargeCount: 0,
    deletionRequestCount: 0,
    ...overrides,
  };
}

export const manageHandlers: HttpHandler[] = [
  createHandler('getFirmOverview', () => buildFirmOverview()),
];
