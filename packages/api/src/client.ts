import createClient, { type Client } from "openapi-fetch";
import { ApiError, parseErrorResponse } from "./api-error";
import { type Authorizer, buildAuthHeaders } from "./authorizer";
import type { paths } from "./schema.gen";

export const API_PATH_PREFIX = "/api/v1";

const JSON_MIME_TYPE = "application/json";
const NO_CONTENT_STATUS = 204;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  /** Omitted by a client of the public routes. */
  authorize?: Authorizer;
  onReachabilityChange?: (isReachable: boolean) => void;
  origin: string;
  timeoutMs: number;
}

/**
 * Reads a JSON body before the caller does, so that a connection that drops during it is a failed request.
 * On Android, expo/fetch then resolves with the part that arrived, which only parsing reveals.
 */
async function bufferJsonBody(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (
    status === NO_CONTENT_STATUS ||
    headers.get("Content-Type") !== JSON_MIME_TYPE
  ) {
    return response;
  }
  const body = await response.text();
  JSON.parse(body);
  return new Response(body, { status, headers });
}

export async function sendRequest(
  request: Request,
  timeoutMs: number
): Promise<Response> {
  const signal = AbortSignal.any([
    request.signal,
    AbortSignal.timeout(timeoutMs),
  ]);
  const response = await fetch(request, { signal })
    .then(bufferJsonBody)
    .catch((error: unknown) => {
      throw request.signal.aborted
        ? error
        : new ApiError(
            "network_error",
            `the ${request.method} request got no complete response`
          );
    });
  if (!response.ok) {
    throw parseErrorResponse(response.status, await response.text());
  }
  return response;
}

/** Creates the typed client. Every failed request rejects with an ApiError. */
export function createApiClient({
  origin,
  timeoutMs,
  authorize,
  onReachabilityChange,
}: ApiClientOptions): ApiClient {
  async function sendAttempt(
    request: Request,
    accessToken?: string
  ): Promise<Response> {
    const attempt = request.clone();
    for (const [name, value] of Object.entries(buildAuthHeaders(accessToken))) {
      attempt.headers.set(name, value);
    }
    try {
      const response = await sendRequest(attempt, timeoutMs);
      onReachabilityChange?.(true);
      return response;
    } catch (error) {
      if (error instanceof ApiError) {
        onReachabilityChange?.(error.code !== "network_error");
      }
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: origin + API_PATH_PREFIX,
    // The retry is not middleware, because openapi-fetch rejects an expo/fetch response from onResponse.
    fetch: (request) =>
      authorize
        ? authorize((accessToken) => sendAttempt(request, accessToken))
        : sendAttempt(request),
  });
}

/** Returns the body of a client call. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>
): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error("the response has no body");
  }
  return data;
}
