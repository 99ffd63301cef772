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

ownerWrittenRules(withRules(), 'content', { fields }, [
  { title: '' },
  { body: 'x'.repeat(50_001) },
  { stage: 'live' },
  { scheduledAt: 'tomorrow' },
]);
