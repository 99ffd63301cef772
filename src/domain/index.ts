export { rankKnowledge } from './knowledge/rank';
export { replyLength } from './length';
export { priorityOf } from './priority';
export { creatorHealth, inboxHealth } from './scores';
