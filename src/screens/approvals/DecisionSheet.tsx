import { useState } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { ConfirmReplySheet } from '../../components/ConfirmReplySheet';
import { Field } from '../../components/Field';
import { LengthCount } from '../../components/SendFacts';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useUserData } from '../../context/UserContext';
import { approveDraft, rejectDraft } from '../../data/actions/approvals';
import { ReviewCommentSchema } from '../../domain/approvals';
import type { QueuedDraft } from '../../domain/contract/approvals';
import { useTask } from '../../hooks/useTask';
import { ConfirmPostSheet } from '../publish/ConfirmPostSheet';
import { DraftCheck } from '../thread/AiDraft';
import { useExactText, useTyped } from './useReview';

/** The draft and its text are frozen when the sheet opens, so a refresh cannot change what is confirmed. */
export type Deciding = {
  step: 'edit' | 'confirm' | 'reject';
  draft: QueuedDraft;
  body: string;
};

type Props = { deciding: Deciding; onChange(next?: Deciding): void };

const TEXT_BOX = { minHeight: 110, maxHeight: 200 };

function EditForm({ deciding: { draft, body: shown }, onChange }: Props) {
  const [edit, setEdit] = useTyped(draft, 'edit');
  const { body, measured, problem } = useExactText(draft, edit ?? shown);
  return (
    <>
      <Field
        label="Text to send"
        multiline
        value={edit ?? shown}
        onChangeText={setEdit}
        error={problem ?? undefined}
        style={TEXT_BOX}
      />
      <LengthCount measured={measured} />
      <Button
        label="Review and approve"
        disabled={!!problem}
        onPress={() => onChange({ step: 'confirm', draft, body })}
      />
      {body !== draft.reply.body && (
        <Button
          kind="outline"
          label="Restore their text"
          onPress={() => setEdit(draft.reply.body)}
        />
      )}
    </>
  );
}

function RejectForm({ deciding: { draft }, onChange }: Props) {
  const data = useUserData();
  const [comment, setComment] = useTyped(draft, 'comment');
  const [, setEdit] = useTyped(draft, 'edit');
  const [wasTried, setTried] = useState(false);
  const checked = v.safeParse(ReviewCommentSchema, comment ?? '');
  const reject = useTask(async () => {
    setTried(true);
    if (checked.success) {
      await rejectDraft(data, draft, checked.output);
      onChange(undefined);
      setTried(false);
      await Promise.all([setComment(null), setEdit(null)]);
    }
  });
  return (
    <>
      <Field
        label="What should change?"
        multiline
        value={comment ?? ''}
        onChangeText={setComment}
        error={
          (wasTried ? checked.issues?.[0].message : undefined) ??
          reject.problem?.message
        }
        style={TEXT_BOX}
      />
      <Button
        kind="danger"
        label="Reject"
        isBusy={reject.isBusy}
        onPress={reject.run}
      />
    </>
  );
}

function Confirmation({ deciding: { draft, body }, onChange }: Props) {
  const { item, connection, reply } = draft;
  const data = useUserData();
  const [, setComment] = useTyped(draft, 'comment');
  const [, setEdit] = useTyped(draft, 'edit');
  const sheet = {
    body,
    onClose: () => onChange(undefined),
    async onConfirm() {
      await approveDraft(data, draft, body);
      await Promise.all([setComment(null), setEdit(null)]);
      showToast(
        data.runtime.online.get()
          ? 'Approved, and on its way'
          : 'Approved. It goes out on reconnect.',
      );
    },
  };
  return item ? (
    <ConfirmReplySheet {...sheet} item={item} connection={connection}>
      <DraftCheck claims={reply.unsupported} text={body} />
    </ConfirmReplySheet>
  ) : (
    <ConfirmPostSheet {...sheet} accounts={[connection]} />
  );
}

export function DecisionSheet(props: Props) {
  const { step, draft } = props.deciding;
  const onClose = () => props.onChange(undefined);
  switch (step) {
    case 'edit':
      return (
        <Sheet
          title="Edit this draft"
          subtitle="Your edit is recorded with the approval."
          onClose={onClose}
        >
          <EditForm {...props} />
        </Sheet>
      );
    case 'reject':
      return (
        <Sheet
          title="Reject this draft?"
          subtitle={`${draft.writerName} sees your comment and can resubmit.`}
          onClose={onClose}
        >
          <RejectForm {...props} />
        </Sheet>
      );
    case 'confirm':
      return <Confirmation {...props} />;
  }
}
