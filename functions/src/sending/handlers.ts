import type { sendingRoutes } from '../../../src/domain/contract/sending';
import type { Handlers } from '../api/handler';
import { sendReply } from './accept';
import { retryReply, voidReply } from './recover';

export const sendingHandlers: Handlers<typeof sendingRoutes> = {
  'replies.send': sendReply,
  'replies.retry': retryReply,
  'replies.void': voidReply,
};
