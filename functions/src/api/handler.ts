import type { DecodedIdToken } from 'firebase-admin/auth';
import type * as v from 'valibot';
import type { ROUTES, RouteName } from '../../../src/domain/contract';
import type { Route } from '../../../src/domain/contract/route';
import type { Workspace } from '../../../src/domain/records/account';
import type { Server } from '../server';

/** A request that has passed the guard. */
export type Guarded<Declared extends Route> = {
  user: DecodedIdToken;
  input: v.InferOutput<Declared['input']>;
  workspace: Declared['access'] extends 'user' ? undefined : Workspace;
};
export type Call<Name extends RouteName> = Guarded<(typeof ROUTES)[Name]>;

type Answer<Output> = keyof Output extends never ? void : Output;

export type Handlers<Routes extends Record<string, Route>> = {
  [Name in keyof Routes]: (
    server: Server,
    call: Guarded<Routes[Name]>,
  ) => Promise<Answer<v.InferOutput<Routes[Name]['output']>>>;
};
