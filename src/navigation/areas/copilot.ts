import type { Area } from '../routes';

export type CopilotParams = { KnowledgeBase: undefined; Brief: undefined };

export const copilot: Area = {};
