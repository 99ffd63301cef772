import { withRules } from './fixtures';
import { ownerWrittenRules } from './ownerWritten';

const fields = {
  category: 'faq',
  title: 'Which arm?',
  body: 'é'.repeat(5_000),
  keywords: [],
};

ownerWrittenRules(withRules(), 'knowledge', { fields }, [
  { title: '' },
  { body: 'x'.repeat(5_001) },
  { category: 'secret' },
  { keywords: 'one' },
]);
