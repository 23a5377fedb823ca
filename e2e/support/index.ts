export {expect} from '@playwright/test';
export * as api from '../../src/services/api/generated';
export * from './actions';
export {test} from './fixtures';
export * from './records';
export type {Account, TestFirm} from './TestFirm';
