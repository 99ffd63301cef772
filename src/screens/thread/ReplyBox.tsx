import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ComposerFrame } from '../../components/ComposerFrame';
import { ConfirmReplySheet } from '../../components/ConfirmReplySheet';
import { SourceChips } from '../../components/copilot/Sources';
import { FieldError } from '../../components/FieldError';
import { GrowingInput } from '../../components/GrowingInput';
import { LengthCount } from '../../components/SendFacts';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { showProblem } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { submitReply } from '../../data/actions/approvals';
import { sendReply, type ConfirmedReply } from '../../data/actions/replies';
import { lengthRuleOf, measure } from '../../domain/length';
import type { Connection } from '../../domain/records/connection';
import type { InboxItem } from '../../domain/records/inboxItem';
import { composeReply } from '../../domain/replyText';
import { usePlanGate } from '../../hooks/usePlan';
import { usePlatform } from '../../hooks/usePlatforms';
import { useRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { newId } from '../../utils/newId';
import { DraftBeside, DraftCheck, DraftLabel } from './AiDraft';
import { Dock } from './Dock';
import { obstacleTo } from './obstacle';
import { ReplyTools } from './ReplyTools';
import { TeammateNotice } from './TeammateNotice';
import { useReplyText } from './useReplyText';

export function ReplyBox({
  item,
  connection,
  onSent,
}: {
  item: InboxItem;
  connection: Connection;
  onSent(text: string): void;
}) {
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const replies = useRecords('replies');
  const platform = usePlatform(item.platformKey);
  const withPlan = usePlanGate();
  const isCramped = useIsCramped();
  // With the keyboard up, a small phone has room for the text and Send and little else.
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const reply = useReplyText(item);
  const [confirming, setConfirming] = useState<ConfirmedReply>();

  const { text, draftInBox, draftBeside } = reply;
  const body = composeReply(item, text);
  const measured = measure(
    lengthRuleOf(platform, connection),
    body,
    item.warning,
  );
  const obstacle = obstacleTo(item, platform);

  async function send(confirmed: ConfirmedReply) {
    await (isOwner ? sendReply : submitReply)(copy, confirmed);
    await reply.clear();
    onSent(confirmed.body);
  }
  const freeze = () => ({ replyId: newId(), item, body });
  // Submitting sends nothing and can be taken back, so it needs no confirm sheet.
  const submit = useTask(() => send(freeze()), showProblem);
  const replacesSubmission =
    !isOwner &&
    !!text &&
    replies.some(
      ({ inboxItemId, authorUserId, state }) =>
        inboxItemId === item.id &&
        authorUserId === copy.user.userId &&
        state === 'pending_approval',
    );

  return (
    <Dock isTyping={isTyping}>
      {obstacle ? (
        <Banner icon="lock-closed-outline" message={obstacle} />
      ) : (
        <ReplyTools item={item} reply={reply} />
      )}
      {draftBeside && !isTyping && (
        <DraftBeside
          draft={draftBeside}
          onTake={reply.takeDraft}
          onDiscard={reply.discard}
        />
      )}
      {(!obstacle || !!text) && (
        <ComposerFrame style={styles.box}>
          {draftInBox && (
            <DraftLabel draft={draftInBox} onDiscard={reply.discard} />
          )}
          <GrowingInput
            label="Your reply"
            placeholder={isCramped ? 'Reply' : `Reply to ${item.authorName}`}
            value={text}
            onChangeText={reply.setText}
            minHeight={48}
            maxHeight={isTyping ? 100 : 180}
            style={styles.input}
          />
          {draftInBox?.ai && !isTyping && (
            <SourceChips grounding={draftInBox.ai} />
          )}
          {!isTyping && (
            <DraftCheck claims={draftInBox?.ai?.unsupported} text={text} />
          )}
          <FieldError message={reply.write.problem?.message} />
          <FieldError message={measured.problem} />
          {replacesSubmission && (
            <Text variant="caption" color="quiet">
              This replaces the reply you submitted.
            </Text>
          )}
          <View style={layout.wrap}>
            <LengthCount measured={measured} />
            <Button
              size="capsule"
              label={isOwner ? 'Send' : 'Submit for approval'}
              style={styles.send}
              iconAfter="arrow-up"
              disabled={!text.trim() || !!measured.problem || !!obstacle}
              onPress={() =>
                isOwner
                  ? withPlan('send', () => setConfirming(freeze()))
                  : withPlan('elite', submit.run)
              }
            />
          </View>
        </ComposerFrame>
      )}
      {confirming && (
        <ConfirmReplySheet
          item={confirming.item}
          body={confirming.body}
          connection={connection}
          onConfirm={() => send(confirming)}
          onClose={() => setConfirming(undefined)}
        >
          <TeammateNotice item={item} />
          <DraftCheck
            claims={draftInBox?.ai?.unsupported}
            text={confirming.body}
          />
        </ConfirmReplySheet>
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  box: { padding: 14 },
  input: { paddingTop: 2, paddingBottom: 2, paddingHorizontal: 2 },
  send: { marginStart: 'auto' },
});
