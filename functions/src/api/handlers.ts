import type { ROUTES } from '../../../src/domain/contract';
import { accountHandlers } from '../account/handlers';
import { approvalHandlers } from '../approvals/handlers';
import { billingHandlers } from '../billing/handlers';
import { connectionHandlers } from '../connections/handlers';
import { aiHandlers } from '../copilot/handlers';
import { inboxHandlers } from '../inbox/handlers';
import { postHandlers } from '../posts/handlers';
import { sendingHandlers } from '../sending/handlers';
import { syncHandlers } from '../sync/handlers';
import { workspaceHandlers } from '../workspaces/handlers';
import type { Handlers } from './handler';

export const HANDLERS: Handlers<typeof ROUTES> = {
  ...accountHandlers,
  ...approvalHandlers,
  ...billingHandlers,
  ...connectionHandlers,
  ...aiHandlers,
  ...inboxHandlers,
  ...postHandlers,
  ...sendingHandlers,
  ...syncHandlers,
  ...workspaceHandlers,
};
