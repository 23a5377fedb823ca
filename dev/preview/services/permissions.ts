/** True when the preview was opened with `?denyPermissions`, to show the screens for a refusal. */
export const isPermissionDenied = new URLSearchParams(
  window.location.search,
).has('denyPermissions');
