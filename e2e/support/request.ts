export interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  /** JSON, or the bytes of a JPEG. */
  body?: unknown;
  token?: string;
}

/** Calls a route such as `GET /polls/:id`, and throws on anything but success. */
export async function request(origin: string, route: string, { params, query, body, token }: Parts = {}): Promise<any> {
  const [method, pattern = ''] = route.split(' ');
  const url = new URL(
    pattern.replace(/:(\w+)/g, (_, name) => params?.[name] ?? ''),
    origin,
  );
  url.search = new URLSearchParams(query).toString();
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  const isPhoto = body instanceof Uint8Array;
  if (body) headers.set('content-type', isPhoto ? 'image/jpeg' : 'application/json');
  const response = await fetch(url, { method, headers, body: isPhoto ? Buffer.from(body) : JSON.stringify(body) });
  if (!response.ok) throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
  return response.json();
}
