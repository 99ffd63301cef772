import * as v from 'valibot';
import { callStreamed, type StreamOptions } from '../../api/streaming';
import {
  AiStatusSchema,
  type StreamedInput,
  type StreamedName,
  type StreamedOutput,
} from '../../domain/contract/copilot';
import { AppError, problemOf } from '../../domain/errors';
import { localValue } from '../LocalValues';
import type { Runtime } from '../runtime';
import type { UserData } from '../UserData';

export const NEEDS_CONNECTION = 'Copilot needs a connection';

/** The provider and the user's consent, as the server last told them. */
export const AI_STATUS = localValue(
  'aiStatus',
  v.nullable(AiStatusSchema),
  null,
);

export function streamCaller({ settings, session }: Runtime) {
  return { functionsUrl: settings.functionsUrl, getToken: session.getToken };
}

export async function askCopilot<Name extends StreamedName>(
  { runtime, local }: UserData,
  name: Name,
  input: StreamedInput<Name>,
  options?: StreamOptions,
): Promise<StreamedOutput<Name>> {
  try {
    return await callStreamed(streamCaller(runtime), name, input, options);
  } catch (error) {
    const { code } = problemOf(error);
    // Consent was withdrawn on another phone, or the provider has changed.
    if (code === 'confirmAgain') {
      await local.set(AI_STATUS, null);
    }
    throw code === 'offline'
      ? new AppError('offline', NEEDS_CONNECTION)
      : error;
  }
}

/** Null withdraws consent. */
export async function setAiConsent(
  { runtime, local }: UserData,
  provider: string | null,
): Promise<void> {
  await local.set(AI_STATUS, await runtime.api('ai.consent', { provider }));
}
