import type { Request } from 'express';
import type { DecodedIdToken } from 'firebase-admin/auth';
import * as v from 'valibot';
import { inWorkspace, type Route } from '../../../src/domain/contract/route';
import { AppError } from '../../../src/domain/errors';
import { isPaidFor, isSubscribed } from '../../../src/domain/plans';
import type { Workspace } from '../../../src/domain/records/account';
import type { Server } from '../server';
import { recordOf, workspaceRef } from '../store/documents';

const BAD_TOKEN = /^auth\/(argument-error|id-token-|invalid-id-token|user-)/;
const PlaceSchema = inWorkspace({});

async function identify(
  { auth }: Server,
  authorization = '',
): Promise<DecodedIdToken> {
  try {
    return await auth.verifyIdToken(
      authorization.replace(/^Bearer /, ''),
      true,
    );
  } catch (error) {
    // An outage at Firebase Auth must not read as a dead session.
    throw BAD_TOKEN.test((error as { code?: string }).code ?? '')
      ? new AppError('signedOut', 'Sign in to continue.')
      : error;
  }
}

function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  body: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new AppError(
      'invalid',
      `The request’s ${
        v.getDotPath(issue) ?? 'body'
      } is not valid. ${issue.message.slice(0, 200)}`,
    );
  }
  return result.output;
}

async function enterWorkspace(
  server: Server,
  route: Route,
  userId: string,
  workspaceId: string,
): Promise<Workspace> {
  const workspace = recordOf<Workspace>(
    await workspaceRef(server, workspaceId).get(),
  );
  if (!workspace?.memberIds.includes(userId)) {
    throw new AppError('forbidden', 'You are not a member of this workspace.');
  }
  if (route.access === 'owner' && workspace.ownerId !== userId) {
    throw new AppError('forbidden', 'Only the workspace’s owner can do this.');
  }
  if (route.plan && !isSubscribed(workspace.plan, server.clock.now())) {
    throw new AppError('planRequired', 'This needs an active subscription.');
  }
  if (route.plan === 'elite' && workspace.plan.tier !== 'elite') {
    throw new AppError('eliteRequired', 'This is part of Elite.');
  }
  if (route.plan && !isPaidFor(workspace, server.clock.now())) {
    throw new AppError('eliteRequired', 'Client workspaces are part of Elite.');
  }
  return workspace;
}

/** The one check of identity, membership, role, plan and input, in that order, as the route declares them. */
export async function guard<Name extends string>(
  server: Server,
  routes: Record<Name, Route>,
  request: Request,
) {
  const { method, path, body } = request;
  const name = path.slice(1) as Name;
  if (method !== 'POST' || !Object.hasOwn(routes, name)) {
    throw new AppError('notFound', 'There is no such route.');
  }
  const route = routes[name];
  const user = await identify(server, request.get('authorization'));
  const workspace =
    route.access === 'user'
      ? undefined
      : await enterWorkspace(
          server,
          route,
          user.uid,
          parseInput(PlaceSchema, body).workspaceId,
        );
  return {
    name,
    call: { user, input: parseInput(route.input, body), workspace },
  };
}
