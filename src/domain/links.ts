/** A place in the app as a string, so that missions and notifications can store it. */
export type Link =
  | 'connections'
  | 'outbox'
  | 'analytics'
  | 'approvals'
  | 'questions'
  | 'copilot'
  | 'knowledge'
  | 'brief'
  | 'inbox'
  | `inbox/${string}`
  | `thread/${string}`
  | 'pipeline'
  | `pipeline/${string}`
  | 'calendar'
  | `calendar/${string}`
  | 'editor'
  | `editor/${string}`;
