import {errorBodySchema} from '@plumbline/core';
import axios, {type AxiosAdapter} from 'axios';
import type {z} from 'zod';
import {ApiFailure} from './failure';

const REQUEST_TIMEOUT_MS = 15_000;

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string | number>;
  body?: unknown;
  /** The answer is a file: it arrives as a `Uint8Array`. */
  bytes?: boolean;
  /** For a file that cannot cross a slow network in the usual time. */
  timeoutMs?: number;
}

export interface Http {
  /** Resolves with the checked answer, which is undefined for a 204. Rejects with an `ApiFailure`. */
  request: <T>(call: Call, answer: z.ZodType<T>) => Promise<T>;
}

export interface Connection {
  baseUrl: string;
  transport: AxiosAdapter;
  timeoutMs?: number;
}

function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function failureFor(status: number, bodyText: string): ApiFailure {
  return new ApiFailure(
    'answered',
    status,
    errorBodySchema.safeParse(jsonOrNothing(bodyText)).data,
  );
}

/** Requests without a signed-in user. `signal` cancels them all. */
export function createHttp(
  {baseUrl, transport, timeoutMs = REQUEST_TIMEOUT_MS}: Connection,
  signal?: AbortSignal,
): Http {
  const client = axios.create({
    baseURL: baseUrl,
    adapter: transport,
    validateStatus: null,
    transformResponse: [],
  });

  // Our own timer, because Android reports some of axios's timeouts as network errors.
  async function exchange(call: Call): Promise<{status: number; data: string | ArrayBuffer}> {
    if (signal?.aborted) throw new ApiFailure('cancelled');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, call.timeoutMs ?? timeoutMs);
    signal?.addEventListener('abort', abort);
    try {
      return await client.request<string | ArrayBuffer>({
        method: call.method ?? 'GET',
        url: call.path,
        params: call.query,
        headers: call.headers,
        // axios labels a POST without a body as a form, which the server does not take.
        data: call.body ?? (call.method === 'POST' ? {} : undefined),
        responseType: call.bytes ? 'arraybuffer' : 'text',
        signal: controller.signal,
      });
    } catch {
      if (signal?.aborted) throw new ApiFailure('cancelled');
      throw new ApiFailure(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    request: async (call, answer) => {
      const {status, data} = await exchange(call);
      const text = (): string => (typeof data === 'string' ? data : new TextDecoder().decode(data));
      if (status < 200 || status >= 300) throw failureFor(status, text());
      const content = call.bytes ? new Uint8Array(data as ArrayBuffer) : jsonOrNothing(text());
      const checked = answer.safeParse(content);
      // A captive portal answers 200 with a page of its own.
      if (!checked.success || (content === undefined && status !== 204))
        throw new ApiFailure('answered', status);
      return checked.data;
    },
  };
}
