import * as v from 'valibot';
import { grantPlan } from '../functions/src/billing/entitlements';
import { readReviewerIds } from '../functions/src/billing/readBillingSettings';
import { isSubscribed, TIER_NAMES } from '../src/domain/plans';
import { TIERS } from '../src/domain/records/account';
import { EmailSchema } from '../src/domain/signInForms';
import { DAY_MS } from '../src/domain/time';
import { operate } from './operator';

const WordsSchema = v.strictTuple([
  EmailSchema,
  v.picklist(TIERS, `The tier is one of ${TIERS.join(', ')}.`),
  v.pipe(
    v.optional(v.string(), '30'),
    v.regex(/^[1-9]\d{0,4}$/, 'Days is a whole number from 1 to 99999.'),
    v.transform(Number),
  ),
]);

operate(
  'npm run grant -- --project ID EMAIL TIER [DAYS]',
  async ({ db, auth }, words) => {
    const [email, tier, days] = v.parse(WordsSchema, words);
    const { uid } = await auth.getUserByEmail(email);
    const now = Date.now();
    const plan = await grantPlan(
      { db, reviewerIds: readReviewerIds(process.env) },
      uid,
      tier === 'none' ? null : { tier, expiresAt: now + days * DAY_MS },
      now,
    );
    return isSubscribed(plan, now)
      ? `${email} has ${TIER_NAMES[plan.tier]} until ${new Date(
          plan.expiresAt ?? now,
        ).toISOString()}.`
      : `${email} has no active plan.`;
  },
);
