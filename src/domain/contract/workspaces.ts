import * as v from 'valibot';
import { IdSchema, TimeSchema, TimeZoneSchema } from '../records/common';
import { EmailSchema, NameSchema } from '../signInForms';
import { ColorSchema, LogoSchema, MAX_BRAND_COLORS } from '../team';
import { inWorkspace, NothingSchema, type Route } from './route';

export const SentInvitationsSchema = v.array(
  v.object({ email: v.string(), expiresAt: TimeSchema }),
);

export const ReceivedInvitationsSchema = v.object({
  invitations: v.array(
    v.object({
      workspaceId: v.string(),
      workspaceName: v.string(),
      inviterName: v.string(),
    }),
  ),
  /** There is one, but an unverified address is told nothing about it. */
  awaitsVerification: v.boolean(),
});

export const workspaceRoutes = {
  /** `workspaceId` is the caller's personal one, whose plan pays. A repeated `requestId` gives the same workspace. */
  'workspaces.create': {
    access: 'owner',
    plan: 'elite',
    input: inWorkspace({
      requestId: IdSchema,
      name: NameSchema,
      timeZone: TimeZoneSchema,
    }),
    output: v.object({ workspaceId: v.string() }),
  },
  /** Changes only the parts that are given. */
  'workspaces.saveBrand': {
    access: 'owner',
    plan: 'elite',
    input: inWorkspace({
      name: v.optional(NameSchema),
      colors: v.optional(
        v.pipe(
          v.array(ColorSchema),
          v.maxLength(
            MAX_BRAND_COLORS,
            `The limit is ${MAX_BRAND_COLORS} colors.`,
          ),
        ),
      ),
      logoUri: v.nullish(LogoSchema),
    }),
    output: NothingSchema,
  },
  /** Where the user's next new phone starts. */
  'workspaces.choose': {
    access: 'member',
    input: inWorkspace({}),
    output: NothingSchema,
  },
  'workspaces.delete': {
    access: 'owner',
    input: inWorkspace({}),
    output: NothingSchema,
  },
  'workspaces.takeOver': {
    access: 'owner',
    input: inWorkspace({
      collection: v.picklist(['content', 'knowledge']),
      documentId: IdSchema,
    }),
    output: NothingSchema,
  },
  'members.remove': {
    access: 'owner',
    input: inWorkspace({ userId: IdSchema }),
    output: NothingSchema,
  },
  'members.leave': {
    access: 'member',
    input: inWorkspace({}),
    output: NothingSchema,
  },
  /** Inviting an address again renews its invitation, which stands even if no mail could be sent. */
  'invitations.send': {
    access: 'owner',
    plan: 'elite',
    input: inWorkspace({ email: EmailSchema }),
    output: v.object({
      wasMailed: v.boolean(),
      invitations: SentInvitationsSchema,
    }),
  },
  'invitations.sent': {
    access: 'member',
    input: inWorkspace({}),
    output: v.object({ invitations: SentInvitationsSchema }),
  },
  'invitations.cancel': {
    access: 'owner',
    input: inWorkspace({ email: EmailSchema }),
    output: v.object({ invitations: SentInvitationsSchema }),
  },
  'invitations.received': {
    access: 'user',
    input: NothingSchema,
    output: ReceivedInvitationsSchema,
  },
  'invitations.accept': {
    access: 'user',
    input: inWorkspace({}),
    output: NothingSchema,
  },
  'invitations.decline': {
    access: 'user',
    input: inWorkspace({}),
    output: NothingSchema,
  },
} as const satisfies Record<string, Route>;
