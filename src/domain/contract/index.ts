import type * as v from 'valibot';
import { accountRoutes } from './account';
import { approvalRoutes } from './approvals';
import { billingRoutes } from './billing';
import { connectionRoutes } from './connections';
import { aiRoutes } from './copilot';
import { inboxRoutes } from './inbox';
import { postRoutes } from './posts';
import { sendingRoutes } from './sending';
import { syncRoutes } from './sync';
import { workspaceRoutes } from './workspaces';

/** Every call the app can make, with who may make it. */
export const ROUTES = {
  ...accountRoutes,
  ...approvalRoutes,
  ...billingRoutes,
  ...connectionRoutes,
  ...aiRoutes,
  ...inboxRoutes,
  ...postRoutes,
  ...sendingRoutes,
  ...syncRoutes,
  ...workspaceRoutes,
};

export type RouteName = keyof typeof ROUTES;
export type InputOf<Name extends RouteName> = v.InferOutput<
  (typeof ROUTES)[Name]['input']
>;
export type OutputOf<Name extends RouteName> = v.InferOutput<
  (typeof ROUTES)[Name]['output']
>;
