import { tokenPairSchema, type TokenPair } from '@campus/domain';
import { createApiClient } from './api-client';
import type { HttpTransport } from './http-transport';
import { isUnauthorized } from './request-error';

export interface Credentials {
  tokens: TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called when the server refuses the refresh token. */
  handleRevocation(errorCode: string): void;
}

/** Adds the access token to each request. After a 401, refreshes the tokens and repeats the request once. */
export function createAuthenticatedTransport(
  transport: HttpTransport,
  credentials: Credentials,
): HttpTransport {
  let { tokens } = credentials;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const request = {
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: tokens.refreshToken },
      } as const;
      const nextTokens = await createApiClient(transport).requestJson(request, tokenPairSchema);
      await credentials.saveTokens(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (isUnauthorized(error)) credentials.handleRevocation(error.code);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return async (request, readResponse) => {
    const sentTokens = tokens;
    try {
      return await transport(request, readResponse, sentTokens.accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    // A parallel request may have refreshed the tokens already, or may be refreshing them now.
    if (tokens === sentTokens) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return transport(request, readResponse, tokens.accessToken);
  };
}
