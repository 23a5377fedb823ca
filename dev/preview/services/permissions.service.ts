import type {PermissionService} from '../../../src/services/platform';
import {showSystemNotice} from './systemNotice';

/** True when the preview was opened with `?denyPermissions`, to show the screens for a refusal. */
export const isPermissionDenied = new URLSearchParams(
  window.location.search,
).has('denyPermissions');

export const permissionService: PermissionService = {
  openSettings: async () =>
    showSystemNotice({
      label: 'Phone link',
      title: 'A phone would open',
      body: 'Settings',
    }),
};
