import type {browser as en} from '../en/browser';

export const browser: typeof en = {};
