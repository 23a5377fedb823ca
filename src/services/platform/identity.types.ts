import type {ComponentType} from 'react';

export interface IdentityCredential {
  identityToken: string;
  /** The raw nonce. Apple's `identityToken` contains its SHA-256; Google's has none. */
  nonce?: string;
  /** Apple provides the name in the first authorization only. */
  name?: string;
}

/** A cancelled sign-in calls neither callback. */
export interface SignInButtonProps {
  onCredential: (credential: IdentityCredential) => void;
  onError: (error: unknown) => void;
}

export interface IdentityService {
  SignInButton: ComponentType<SignInButtonProps>;
  signOut(): Promise<void>;
  /**
   * Prompts for a fresh Apple authorization code, which the server revokes on account deletion.
   * Resolves to null with another provider, or when the prompt is cancelled or fails.
   */
  requestAppleAuthorizationCode(): Promise<string | null>;
}
