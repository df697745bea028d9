import type { PhotoBody } from '../platform/photos/types';
import { ApiError } from './errors';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | PhotoBody | undefined;
  timeoutMs: number;
  onProgress?: (fraction: number) => void;
}

export interface HttpAnswer {
  status: number;
  text: string;
  serverTime: number | null;
}

/** XMLHttpRequest rather than fetch, which cannot report an upload's progress. */
export function send({ method, url, headers, body, timeoutMs, onProgress }: HttpRequest): Promise<HttpAnswer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.timeout = timeoutMs;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    if (onProgress) request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        serverTime: Number(request.getResponseHeader('x-server-time')) || null,
      });
    request.onerror = () =>
      reject(new ApiError({ error: 'network', message: "Can't reach Quick Poll. Check your connection." }));
    request.ontimeout = () =>
      reject(new ApiError({ error: 'timeout', message: 'Quick Poll took too long to answer. Try again.' }));
    request.send(body as Blob);
  });
}
