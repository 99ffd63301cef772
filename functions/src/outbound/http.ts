import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { REQUEST_TIMEOUT_MS } from '../../../src/domain/limits';
import { PlatformError } from '../platforms/errors';
import type { OutboundPolicy } from './policy';

const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;
const MAX_REDIRECTS = 5;
const NEVER_DELIVERED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];
/** A refresh token may be single-use, so its answer is awaited far past the usual limit. */
export const REFRESH_TIMEOUT_MS = 90_000;

// The agents check the address that is dialled, after DNS, so a name cannot hide a private one.
const publicOnlyAgents = {
  httpAgent: new RequestFilteringHttpAgent({ keepAlive: true }),
  httpsAgent: new RequestFilteringHttpsAgent({ keepAlive: true }),
};

export type Params = Record<
  string,
  string | number | boolean | string[] | undefined
>;

export type OutboundRequest = {
  method?: string;
  url: string;
  query?: Params;
  headers?: Record<string, string>;
  /** An object goes as JSON, and URLSearchParams as a form. */
  body?: object | string;
  timeoutMs?: number;
  followRedirects?: boolean;
};

export type OutboundResponse = {
  host: string;
  status: number;
  headers: Partial<Record<string, string>>;
  text: string;
};

export function encodeParams(params: Params): URLSearchParams {
  return new URLSearchParams(
    Object.entries(params).flatMap(([name, value]) =>
      [value ?? []].flat().map((one): [string, string] => [name, String(one)]),
    ),
  );
}

export function withQuery(address: string, query: Params = {}): URL {
  const url = new URL(address);
  encodeParams(query).forEach((value, name) =>
    url.searchParams.append(name, value),
  );
  return url;
}

async function callOnce(
  policy: OutboundPolicy,
  url: URL,
  request: OutboundRequest,
): Promise<OutboundResponse> {
  const { method = 'GET', timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const notPublic = () =>
    new PlatformError('refused', `${url.host} is not a public https address.`);
  if (url.protocol !== 'https:' && !policy.allowPrivate) {
    throw notPublic();
  }
  try {
    const { status, headers, data } = await axios.request<string>({
      ...(policy.allowPrivate ? {} : publicOnlyAgents),
      adapter: 'http',
      proxy: false,
      method,
      url: policy.locate(url).href,
      headers: { 'user-agent': 'CreatorInbox/1.0', ...request.headers },
      data: request.body,
      responseType: 'text',
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      host: url.host,
      status,
      headers: { ...headers } as Record<string, string>,
      text: data,
    };
  } catch (error) {
    // An axios error holds the request's tokens, so it is never passed on or logged.
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (message.includes('is not allowed')) {
      throw notPublic();
    }
    const hadNoEffect = method === 'GET' || NEVER_DELIVERED.includes(code);
    throw new PlatformError(
      hadNoEffect ? 'unavailable' : 'outcomeUnknown',
      `${url.host} did not answer.`,
    );
  }
}

/** The one way out to platforms: a time limit, a size cap and the host policy, on every hop. */
export async function callOut(
  { outbound }: { outbound: OutboundPolicy },
  request: OutboundRequest,
): Promise<OutboundResponse> {
  let url = withQuery(request.url, request.query);
  let response = await callOnce(outbound, url, request);
  for (let hops = 0; request.followRedirects && hops < MAX_REDIRECTS; hops++) {
    const { location } = response.headers;
    if (
      !location ||
      Math.floor(response.status / 100) !== 3 ||
      !URL.canParse(location, url.href)
    ) {
      break;
    }
    url = new URL(location, url);
    response = await callOnce(outbound, url, { url: url.href });
  }
  return response;
}
