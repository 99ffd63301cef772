import type { ReactNode } from 'react';
import { useIsOnline } from '../context/RuntimeContext';
import { lengthRuleOf, measure } from '../domain/length';
import type { Connection } from '../domain/records/connection';
import type { InboxItem } from '../domain/records/inboxItem';
import { addedHandles, isMorePublic } from '../domain/replyText';
import { usePlatform } from '../hooks/usePlatforms';
import { Avatar } from './Avatar';
import { Banner } from './Banner';
import { RowGroup } from './Card';
import { ConfirmSheet } from './ConfirmSheet';
import { AudienceFact, ExactText, Fact, FromFact } from './SendFacts';

type Props = {
  children?: ReactNode;
  item: InboxItem;
  connection: Connection;
  body: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
};

export function ConfirmReplySheet({
  item,
  connection,
  body,
  children,
  ...sheet
}: Props) {
  const isOnline = useIsOnline();
  const rule = lengthRuleOf(usePlatform(item.platformKey), connection);
  const newcomers = isMorePublic(item.audience, 'followers')
    ? []
    : addedHandles(item, body);
  return (
    <ConfirmSheet
      {...sheet}
      title="Send this reply?"
      subtitle={
        isOnline
          ? 'Nothing is sent until you confirm.'
          : 'You’re offline. Once confirmed, it sends on reconnect.'
      }
      confirmLabel="Send"
    >
      <RowGroup>
        <FromFact connection={connection} />
        <Fact label="To" value={item.authorName} detail={item.authorHandle}>
          <Avatar
            name={item.authorName}
            picture={item.authorAvatar}
            platformKey={item.platformKey}
            size={38}
          />
        </Fact>
        <AudienceFact audience={item.audience} />
        {!!item.warning && <Fact label="Warning" value={item.warning} />}
      </RowGroup>
      {newcomers.length > 0 && (
        <Banner
          tone="warning"
          icon="person-add-outline"
          message={`${newcomers.join(
            ', ',
          )} will also be able to read this private reply.`}
        />
      )}
      {children}
      <ExactText text={body} measured={measure(rule, body, item.warning)} />
    </ConfirmSheet>
  );
}
