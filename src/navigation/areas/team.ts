import type { Area } from '../routes';

export type TeamParams = { Approvals: undefined };

export const team: Area = {};
