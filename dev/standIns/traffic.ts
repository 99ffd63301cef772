import { setTimeout as pause } from 'node:timers/promises';
import type { Response } from 'express';
import type { Kit } from './kit';

type Fault = {
  account: string;
  /** Part of the path. */
  path: string;
  method?: string;
  /** How many matching requests to let through first. */
  skip?: number;
  times?: number;
  delayMs?: number;
  /** Does the work first, and spoils only the answer. */
  afterEffect?: boolean;
  /** With neither `drop` nor `status`, the request is only delayed. */
  drop?: boolean;
  status?: number;
  headers?: Record<string, string>;
  body?: object;
};

type SeenRequest = {
  account?: string;
  method: string;
  url: string;
  fault?: boolean;
};

/** Counts the requests that reach the stand-ins, and spoils the ones that a fault names. */
export function createTraffic() {
  let faults: (Fault & { skip: number; times: number })[] = [];
  const seen: SeenRequest[] = [];

  function takeFault({ account, method, url }: SeenRequest): Fault | undefined {
    const fault = faults.find(
      candidate =>
        candidate.account === account &&
        url.includes(candidate.path) &&
        (candidate.method ?? method) === method,
    );
    if (!fault || fault.skip-- > 0) {
      return undefined;
    }
    if (--fault.times === 0) {
      faults = faults.filter(other => other !== fault);
    }
    return fault;
  }

  function spoil(
    response: Response,
    {
      drop,
      status = 500,
      headers = {},
      body = { error: 'Injected fault' },
    }: Fault,
  ) {
    if (drop) {
      response.socket?.destroy();
    } else {
      response
        .writeHead(status, { 'content-type': 'application/json', ...headers })
        .end(JSON.stringify(body));
    }
    return response;
  }

  const watch: Kit['watch'] = accountOf => async (request, response, next) => {
    const entry = {
      account: accountOf(request),
      method: request.method,
      url: request.originalUrl,
    };
    const fault = takeFault(entry);
    seen.push({ ...entry, fault: !!fault });
    if (fault?.delayMs) {
      await pause(fault.delayMs);
    }
    if (!fault?.drop && !fault?.status) {
      return next();
    }
    if (!fault.afterEffect) {
      spoil(response, fault);
      return;
    }
    response.send = () => spoil(response, fault);
    next();
  };

  return {
    watch,
    control: {
      inject(fault: Fault) {
        faults.push({ skip: 0, times: 1, ...fault });
      },
      clearFaults(account: string) {
        faults = faults.filter(fault => fault.account !== account);
      },
      requests: (account: string) =>
        seen.filter(request => request.account === account),
    },
  };
}
