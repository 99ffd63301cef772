import { withRules } from './fixtures';
import { ownerWrittenRules } from './ownerWritten';

const message = { role: 'user', text: 'What next?', citations: [] };

ownerWrittenRules(
  withRules(),
  'chats',
  { fields: { title: 'What next?', messages: [message] } },
  [{ title: '' }, { messages: Array(41).fill(message) }],
);
