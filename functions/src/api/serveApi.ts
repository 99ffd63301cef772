import type { Request, Response } from 'express';
import { error as logError } from 'firebase-functions/logger';
import { ROUTES } from '../../../src/domain/contract';
import {
  AppError,
  ERROR_STATUS,
  problemOf,
  type Problem,
} from '../../../src/domain/errors';
import { PlatformError } from '../platforms/errors';
import type { Server } from '../server';
import { guard } from './guard';
import { HANDLERS } from './handlers';

/** What the app is told. Anything unexpected is logged and never described. */
export function publicProblem(server: Server, error: unknown): Problem {
  if (error instanceof PlatformError) {
    return error.toProblem(server.clock.now());
  }
  if (!(error instanceof AppError)) {
    logError('Request failed', error);
  }
  return problemOf(error);
}

export async function serveApi(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    const { name, call } = await guard(server, ROUTES, request);
    response.json((await HANDLERS[name](server, call as never)) ?? {});
  } catch (error) {
    const problem = publicProblem(server, error);
    response.status(ERROR_STATUS[problem.code]).json({ problem });
  }
}
