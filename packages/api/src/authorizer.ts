import { ApiError, hasErrorCode } from "./api-error";

export interface AuthSession {
  accessToken: string;
  /** Constant for one sign-in, so that a request is never retried as another user. */
  id: string;
}

interface AuthSessionSource {
  /** Called when the server refuses the sign-in for good. */
  endSession(error: ApiError): void;
  getSession(): AuthSession | null;
  /** Resolves once getSession returns the new access token. */
  refreshSession(): Promise<void>;
}

export type Authorizer = <Result>(
  send: (accessToken: string | undefined) => Promise<Result>
) => Promise<Result>;

export function buildAuthHeaders(
  accessToken: string | undefined
): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/** Returns a function that runs a request with the access token, and once more after a silent refresh. */
export function createAuthorizer(source: AuthSessionSource): Authorizer {
  let pendingRefresh: Promise<void> | null = null;

  function isCurrent(session: AuthSession): boolean {
    return source.getSession()?.id === session.id;
  }

  async function refreshOnce(refusedSession: AuthSession): Promise<void> {
    if (source.getSession()?.accessToken === refusedSession.accessToken) {
      pendingRefresh ??= source.refreshSession().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
  }

  async function sendWithRefresh<Result>(
    session: AuthSession,
    send: (accessToken: string | undefined) => Promise<Result>
  ): Promise<Result> {
    try {
      return await send(session.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, "invalid_token")) {
        throw error;
      }
      await refreshOnce(session);
      if (!isCurrent(session)) {
        throw error;
      }
      return await send(source.getSession()?.accessToken);
    }
  }

  return async (send) => {
    const session = source.getSession();
    if (!session) {
      return await send(undefined);
    }
    try {
      const result = await sendWithRefresh(session, send);
      // Otherwise the caller's next step, such as the post after an upload, could run as the next user.
      if (!isCurrent(session)) {
        throw new ApiError(
          "invalid_token",
          "the session ended during the request"
        );
      }
      return result;
    } catch (error) {
      if (
        hasErrorCode(error, "invalid_token", "account_suspended") &&
        isCurrent(session)
      ) {
        source.endSession(error);
      }
      throw error;
    }
  };
}
