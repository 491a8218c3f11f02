import type { CodeRequest, SessionResponse, VerifyRequest } from '@portico/core';
import type { AxiosInstance } from 'axios';

import { deleteRemoteAccount } from '../../api/accountApi';
import { ApiSession, SessionEndedError, type SessionEndReason } from '../../api/ApiSession';
import { requestCode, revokeSession, verifyCode } from '../../api/authApi';
import { ERASURE_STAGE } from '../../db/accountErasureRepository';
import {
  findOwnerConflict,
  type OwnerConflict,
  saveSignIn,
  saveSignOut,
} from '../../db/accountRepository';
import { getDeviceValue, setDeviceValue } from '../../db/deviceValueRepository';
import { ACCOUNT, type Account } from '../../db/identityRepository';
import type { LocalStore } from '../../db/LocalStore';
import { logWarning } from '../../logger';
import type { TokenStorage } from '../../platform/tokenStorage';

interface AccountServiceOptions {
  store: LocalStore;
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  createId: () => string;
}

/** A verified code. Nothing is stored until it is passed to `completeSignIn`. */
export interface VerifiedSignIn {
  account: Account;
  tokens: SessionResponse;
  conflict: OwnerConflict | null;
}

/** Starts and ends sessions, and keeps the stored account and the tokens consistent. */
export class AccountService {
  private session: ApiSession | null = null;
  private isDeletionInFlight = false;

  constructor(private readonly options: AccountServiceOptions) {}

  /** Throws a `SessionEndedError` for a guest. */
  getSession(): ApiSession {
    const { store, httpClient, tokenStorage } = this.options;
    const account = getDeviceValue(store, ACCOUNT);
    if (!account) {
      throw new SessionEndedError('signedOut');
    }
    this.session ??= new ApiSession({
      userId: account.userId,
      httpClient,
      tokenStorage,
      onTokensInvalid: (reason) => {
        const isDeleted = reason === 'tokenRefused' && this.isDeletionRequested();
        void this.endSession(isDeleted ? 'accountDeleted' : reason);
      },
    });
    return this.session;
  }

  requestCode(request: CodeRequest): Promise<void> {
    return requestCode(this.options.httpClient, request);
  }

  /** `request.email` must be normalized. */
  async verifyCode(request: VerifyRequest): Promise<VerifiedSignIn> {
    const tokens = await verifyCode(this.options.httpClient, request);
    const account = { userId: tokens.userId, email: request.email };
    return { account, tokens, conflict: findOwnerConflict(this.options.store, account) };
  }

  async completeSignIn({ account, tokens }: VerifiedSignIn): Promise<void> {
    const { store, tokenStorage, createId } = this.options;
    await tokenStorage.writeTokens(tokens);
    saveSignIn(store, account, createId());
  }

  cancelSignIn({ tokens }: VerifiedSignIn): Promise<void> {
    return this.revokeTokens(tokens);
  }

  /** Ends the session on the device first, so that it also works offline. */
  async signOut(): Promise<void> {
    const tokens = await this.options.tokenStorage
      .readTokens()
      .catch((error: unknown) => logWarning('Reading the tokens failed', error));
    await this.endSession('signedOut');
    if (tokens) {
      await this.revokeTokens(tokens);
    }
  }

  /** Deletes the remote account and marks the local data for erasure. */
  async deleteAccount(): Promise<void> {
    const session = this.getSession();
    this.isDeletionInFlight = true;
    try {
      // Proves that the tokens are valid now, so that their later refusal confirms the deletion.
      await session.refreshTokens();
      setDeviceValue(this.options.store, ERASURE_STAGE, 'deletionRequested');
      await deleteRemoteAccount(session);
      await this.endSession('accountDeleted');
    } catch (error) {
      if (!(error instanceof SessionEndedError && error.reason === 'accountDeleted')) {
        throw error;
      }
    } finally {
      this.isDeletionInFlight = false;
    }
  }

  /** Determines the outcome of a deletion request that got no response, if there is one. */
  async resolveDeletionRequest(): Promise<void> {
    if (!this.isDeletionRequested() || this.isDeletionInFlight) {
      return;
    }
    await this.getSession().refreshTokens();
    if (!this.isDeletionInFlight) {
      setDeviceValue(this.options.store, ERASURE_STAGE, null);
    }
  }

  /** Keychain items outlast an uninstall, and a termination can interrupt a sign-out. */
  async deleteOrphanedTokens(): Promise<void> {
    const { store, tokenStorage } = this.options;
    if (!getDeviceValue(store, ACCOUNT)) {
      await tokenStorage
        .deleteTokens()
        .catch((error: unknown) => logWarning('Deleting the tokens failed', error));
    }
  }

  private isDeletionRequested(): boolean {
    return getDeviceValue(this.options.store, ERASURE_STAGE) === 'deletionRequested';
  }

  private endSession(reason: SessionEndReason): Promise<void> {
    saveSignOut(this.options.store, reason);
    this.session?.endSession(reason);
    this.session = null;
    return this.deleteOrphanedTokens();
  }

  private revokeTokens({ refreshToken }: SessionResponse): Promise<void> {
    return revokeSession(this.options.httpClient, refreshToken).catch((error: unknown) =>
      logWarning('Revoking the session failed', error),
    );
  }
}
