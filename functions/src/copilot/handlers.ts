import { warn } from 'firebase-functions/logger';
import type { aiRoutes } from '../../../src/domain/contract/copilot';
import { DAY_MS } from '../../../src/domain/time';
import type { Handlers } from '../api/handler';
import { rerankOpenItems } from '../inbox/rerank';
import { spendAllowance } from '../store/allowance';
import { hashId, workspaceRef } from '../store/documents';
import { aiStatusOf, recordConsent } from './consent';
import { discardDraft } from './storedDrafts';

const REPORTS_A_DAY = 50;

export const aiHandlers: Handlers<typeof aiRoutes> = {
  'ai.status': (server, { user }) => aiStatusOf(server, user.uid),

  async 'ai.consent'(server, { user, input }) {
    await recordConsent(server, user.uid, input.provider);
    return aiStatusOf(server, user.uid);
  },

  async 'ai.report'(server, { user, input: { reportId, reason, text } }) {
    await spendAllowance(
      server,
      { key: `reports/${user.uid}`, limit: REPORTS_A_DAY, windowMs: DAY_MS },
      `You can report ${REPORTS_A_DAY} answers a day.`,
    );
    const ref = server.db
      .collection('aiReports')
      .doc(hashId(user.uid, reportId));
    await ref.set({
      userId: user.uid,
      reason,
      text,
      model: server.ai?.model,
      createdAt: server.clock.now(),
    });
    warn('An AI answer was reported', { report: ref.path, reason });
  },

  'ai.discardDraft': (server, { user, input }) =>
    discardDraft(server, user.uid, input),

  async 'knowledge.saveVoice'(server, { input }) {
    await workspaceRef(server, input.workspaceId).update({
      'brandKit.voiceNotes': input.voiceNotes,
    });
  },

  'knowledge.rerank': (server, { input }) =>
    rerankOpenItems(server, input.workspaceId),
};
