export interface HttpResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of any other content. */
  body: unknown;
}

export interface HttpRequestOptions {
  sessionToken?: string;
  /** Bytes and text are sent as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `route` is a method and a path, such as `POST /auth/code`. */
export async function sendRequest(
  { url }: { url: string },
  route: string,
  { sessionToken, body, headers }: HttpRequestOptions = {},
): Promise<HttpResponse> {
  const [method, path = ''] = route.split(' ');
  const isRaw = body instanceof Uint8Array || typeof body === 'string' || body === undefined;
  const response = await fetch(url + path, {
    method,
    body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
    headers: {
      ...(sessionToken !== undefined && { authorization: `Bearer ${sessionToken}` }),
      ...(!isRaw && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}
