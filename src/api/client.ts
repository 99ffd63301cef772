import axios from 'axios';
import * as v from 'valibot';
import {
  ROUTES,
  type InputOf,
  type OutputOf,
  type RouteName,
} from '../domain/contract';
import { AppError, ProblemSchema } from '../domain/errors';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';

export type Api = <Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
) => Promise<OutputOf<Name>>;
export type TokenSource = (forceRefresh: boolean) => Promise<string>;

const FailureSchema = v.object({ problem: ProblemSchema });

export function unreachable(): AppError {
  return new AppError(
    'offline',
    'Creator Inbox could not be reached. Check your connection.',
  );
}

/** A body that is not ours came from a proxy, a captive portal or a crashed function. */
export function errorFrom(body: unknown): AppError {
  const result = v.safeParse(FailureSchema, body);
  if (!result.success) {
    return new AppError(
      'unavailable',
      'Creator Inbox is having trouble. Try again in a moment.',
    );
  }
  const { code, message, retryAfterMs } = result.output.problem;
  return new AppError(code, message, retryAfterMs);
}

export function createApi(functionsUrl: string, getToken: TokenSource): Api {
  async function post(name: RouteName, input: unknown, forceRefresh: boolean) {
    const authorization = `Bearer ${await getToken(forceRefresh)}`;
    return axios
      .post<unknown>(`${functionsUrl}/api/${name}`, input, {
        headers: { authorization },
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      })
      .catch(() => Promise.reject(unreachable()));
  }

  return async <Name extends RouteName>(name: Name, input: InputOf<Name>) => {
    let response = await post(name, input, false);
    if (response.status === 401) {
      response = await post(name, input, true);
    }
    const result = v.safeParse(
      ROUTES[name].output as v.GenericSchema,
      response.data,
    );
    if (response.status !== 200 || !result.success) {
      throw errorFrom(response.data);
    }
    return result.output as OutputOf<Name>;
  };
}
