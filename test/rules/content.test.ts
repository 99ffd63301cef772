import { withRules } from './fixtures';
import { ownerWrittenRules } from './ownerWritten';

const fields = {
  title: 'Studio tour',
  body: '',
  notes: '',
  platforms: ['bluesky'],
  stage: 'idea',
  scheduledAt: null,
  publishedAt: null,
  publishedUrl: null,
};

const rules = withRules();

ownerWrittenRules(rules, 'content', { fields }, [
  { title: '' },
  { body: 'x'.repeat(50_001) },
  { stage: 'live' },
  { scheduledAt: 'tomorrow' },
  { scheduledAt: 1e18 },
  { notes: 'x'.repeat(5_001) },
  { posts: [{ state: 'sent', url: 'https://bsky.example/forged' }] },
]);

const action = { id: 'one', text: 'Film', link: 'pipeline', done: false };

ownerWrittenRules(
  rules,
  'missions',
  {
    id: 'member_2027-01-14',
    fields: { date: '2027-01-14', actions: [action] },
  },
  [{ date: '2027-01-15' }, { actions: [action, action, action, action] }],
);
