import type {IdentityService} from '../platform';

/** Sign in with Apple on iOS, Google Sign-In on Android. Each library is linked on its platform only. */
export function createIdentityService(): IdentityService;
