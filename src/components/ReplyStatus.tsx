import type { ComponentProps } from 'react';
import { isSubmission } from '../domain/approvals';
import type { Reply } from '../domain/records/reply';
import { useMemberName } from '../hooks/useMemberName';
import { SendStatus } from './SendStatus';
import { SubmissionStatus } from './SubmissionStatus';
import { Text } from './Text';

function Credits({ reply }: { reply: Reply }) {
  const nameOf = useMemberName();
  const written = `Written by ${nameOf(reply.authorUserId)}`;
  const approved = `${
    reply.editorId ? 'edited and approved' : 'approved'
  } by ${nameOf(reply.reviewerId)}`;
  return (
    <Text variant="small" color="quiet">
      {isSubmission(reply) ? written : `${written}, ${approved}`}
    </Text>
  );
}

/** A reply's or post's way from its writer, through any approval, to its platform. */
export function ReplyStatus(props: ComponentProps<typeof SendStatus>) {
  const { reply } = props;
  return (
    <>
      {(isSubmission(reply) || !!reply.reviewerId) && <Credits reply={reply} />}
      {isSubmission(reply) ? (
        <SubmissionStatus reply={reply} />
      ) : (
        <SendStatus {...props} />
      )}
    </>
  );
}
