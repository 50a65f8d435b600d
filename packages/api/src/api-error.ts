import type { Schemas } from "./types";

/** The server's codes, and one for a request that got no answer. */
export type ErrorCode = Schemas["ErrorCode"] | "network_error";

const EMPTY_DETAILS: Schemas["ErrorDetails"] = {
  fieldErrors: [],
  identifierMatches: [],
};
const CONTENT_TOO_LARGE_STATUS = 413;

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Schemas["ErrorDetails"];

  constructor(code: ErrorCode, message: string, details = EMPTY_DETAILS) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

function parseErrorBody(
  body: string
): Partial<Schemas["ErrorResponse"]> | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** A body in another format comes from the body size limit, or from a proxy that cannot reach the API. */
export function parseErrorResponse(status: number, body: string): ApiError {
  const { code, message, details } = parseErrorBody(body) ?? {};
  const fallbackCode =
    status === CONTENT_TOO_LARGE_STATUS ? "request_too_large" : "network_error";
  return new ApiError(
    code ?? fallbackCode,
    message ?? `unexpected response with status ${status}`,
    details
  );
}
