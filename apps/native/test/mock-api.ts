import { API_PATH_PREFIX } from "@sutura/api/client";

export function createErrorResponse(
  status: number,
  code: string,
  details = {}
) {
  const body = {
    code,
    message: code,
    details: { fieldErrors: [], identifierMatches: [], ...details },
  };
  return new Response(JSON.stringify(body), { status });
}

/**
 * Replaces fetch. Each key is "METHOD /path", and each value a JSON body or a function of the request's
 * body and URL that returns one, or a Response. Returns the list to which requests are appended.
 */
export function mockApi(handlers: Record<string, unknown>) {
  const requests: { route: string; body: unknown }[] = [];

  globalThis.fetch = async (request: Request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname.replace(API_PATH_PREFIX, "")}`;
    const body = JSON.parse((await request.text()) || "null");
    requests.push({ route, body });
    const handler =
      route in handlers
        ? handlers[route]
        : createErrorResponse(404, "not_found");
    const result =
      typeof handler === "function" ? await handler(body, url) : handler;
    return result instanceof Response ? result : Response.json(result);
  };
  return requests;
}

export function mockUnreachableApi() {
  globalThis.fetch = () =>
    Promise.reject(new TypeError("Network request failed"));
}
