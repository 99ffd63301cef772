import { doc, getDoc, setDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { denied, withRules } from './fixtures';

const { as } = withRules();

test('no client reads or resets the quota ledger', async () => {
  const ledger = doc(as('maya'), 'quotas/youtube-2027-01-07');
  await denied(getDoc(ledger));
  await denied(setDoc(ledger, { drawn: 0 }));
});
