import type {navigation as en} from '../en/navigation';

export const navigation: typeof en = {};
