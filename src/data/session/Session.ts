import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { unreachable, type TokenSource } from '../../api/client';
import type { Device } from '../../device';
import type { ProviderToken } from '../../device/signIn';
import { AppError } from '../../domain/errors';
import { Store } from '../../utils/store';
import { deviceKey, parseStored } from '../storage';
import { authCodeOf, explainAuthError } from './authMessages';

const USER_KEY = deviceKey('user');

const SignedInUserSchema = v.object({
  id: v.string(),
  email: v.string(),
  name: v.optional(v.string()),
  isVerified: v.boolean(),
});
export type SignedInUser = v.InferOutput<typeof SignedInUserSchema>;

export class Session {
  /** Undefined until storage has been read, and null when signed out. */
  readonly user = new Store<SignedInUser | null | undefined>(undefined);
  /** Firebase announces a new user before their name can be saved. */
  private nameBeingSaved?: string;

  constructor(readonly auth: Auth, private readonly device: Device) {
    // Firebase asks its server before naming the user, which can take a minute on a bad network.
    void device.storage
      .getItem(USER_KEY)
      .catch(() => null)
      .then(stored => {
        if (this.user.get() === undefined) {
          this.user.set(parseStored(SignedInUserSchema, stored) ?? null);
        }
      });
    onIdTokenChanged(auth, user => this.adopt(user));
  }

  private adopt(account: User | null): void {
    const user = account && {
      id: account.uid,
      email: account.email ?? '',
      name: account.displayName ?? this.nameBeingSaved,
      isVerified: account.emailVerified,
    };
    if (!isEqual(user, this.user.get())) {
      this.user.set(user);
    }
    // If this is not saved, the next start only waits for Firebase.
    this.device.storage.setItem(USER_KEY, JSON.stringify(user)).catch(() => {});
  }

  /** The user as Firebase knows them, which can take a while. */
  async confirmedUser(): Promise<SignedInUser | null> {
    await this.auth.authStateReady();
    this.adopt(this.auth.currentUser);
    return this.user.get() ?? null;
  }

  getToken: TokenSource = async forceRefresh => {
    await this.auth.authStateReady();
    if (!this.auth.currentUser) {
      throw new AppError('signedOut', 'Sign in to continue.');
    }
    return this.auth.currentUser
      .getIdToken(forceRefresh)
      .catch(() => Promise.reject(unreachable()));
  };

  async signIn(email: string, password: string): Promise<void> {
    this.nameBeingSaved = undefined;
    await signInWithEmailAndPassword(this.auth, email, password).catch(
      explainAuthError,
    );
  }

  async signUp(name: string, email: string, password: string): Promise<void> {
    this.nameBeingSaved = name;
    const { user } = await createUserWithEmailAndPassword(
      this.auth,
      email,
      password,
    ).catch(explainAuthError);
    // The account exists either way, and Settings offers the email again.
    await Promise.allSettled([
      updateProfile(user, { displayName: name }),
      sendEmailVerification(user),
    ]);
  }

  private async askProvider() {
    const { provider, requestToken } = this.device.providerSignIn;
    const token = await requestToken().catch(explainAuthError);
    return (
      token && {
        ...token,
        credential:
          provider === 'apple'
            ? new OAuthProvider('apple.com').credential({
                idToken: token.idToken,
                rawNonce: token.rawNonce,
              })
            : GoogleAuthProvider.credential(token.idToken),
      }
    );
  }

  async signInWithProvider(): Promise<void> {
    const answer = await this.askProvider();
    if (answer) {
      this.nameBeingSaved = answer.name;
      await signInWithCredential(this.auth, answer.credential).catch(
        explainAuthError,
      );
    }
  }

  /** Whether this phone's own sign-in, Apple's or Google's, opens the account. */
  usesProvider(): boolean {
    return !!this.auth.currentUser?.providerData.some(
      ({ providerId }) =>
        providerId === `${this.device.providerSignIn.provider}.com`,
    );
  }

  private async signInAgain(credential: AuthCredential): Promise<void> {
    if (!this.auth.currentUser) {
      throw unreachable();
    }
    await reauthenticateWithCredential(this.auth.currentUser, credential).catch(
      explainAuthError,
    );
  }

  confirmWithPassword(password: string): Promise<void> {
    return this.signInAgain(
      EmailAuthProvider.credential(this.user.get()?.email ?? '', password),
    );
  }

  /** Null if the user backs out. */
  async confirmWithProvider(): Promise<ProviderToken | null> {
    const answer = await this.askProvider();
    if (answer) {
      await this.signInAgain(answer.credential);
    }
    return answer;
  }

  async sendPasswordReset(email: string): Promise<void> {
    // The answer is the same whether or not the address has an account.
    await sendPasswordResetEmail(this.auth, email).catch(
      error =>
        authCodeOf(error) === 'auth/user-not-found' || explainAuthError(error),
    );
  }

  async sendVerification(): Promise<void> {
    if (this.auth.currentUser) {
      await sendEmailVerification(this.auth.currentUser).catch(
        explainAuthError,
      );
    }
  }

  /** The token says "unverified" until it is refreshed. */
  async checkVerification(): Promise<boolean> {
    const user = this.auth.currentUser;
    await user
      ?.reload()
      .then(() => user.getIdToken(true))
      .catch(explainAuthError);
    return !!user?.emailVerified;
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }
}
