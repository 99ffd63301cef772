import { useState } from 'react';
import { Linking } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { moderate } from '../../data/actions/inbox';
import { hasTeam } from '../../domain/approvals';
import type { InboxItem, Moderation } from '../../domain/records/inboxItem';
import { usePlanGate } from '../../hooks/usePlan';
import { usePlatform } from '../../hooks/usePlatforms';
import { canBecome, markDone } from '../inbox/markDone';
import { AssignSheet } from './AssignSheet';

/** `onSettled` is called once the item needs no reply. */
export function ThreadMenu({
  item,
  onSettled,
}: {
  item: InboxItem;
  onSettled(): void;
}) {
  const copy = useCopy();
  const workspace = useWorkspace();
  const platform = usePlatform(item.platformKey);
  const withPlan = usePlanGate();
  const [sheet, setSheet] = useState<'menu' | 'assign' | Moderation>();
  const close = () => setSheet(undefined);
  const { url, authorName } = item;
  const canModerate =
    workspace.isOwner &&
    platform.supportsModeration &&
    !item.deletedAtSource &&
    !item.moderated;
  // At the bottom, Undo would cover the reply box.
  const setDone = (done: boolean) => markDone(copy, [item], done, 'top');
  const ask = (moderation: Moderation) => () =>
    withPlan('send', () => setSheet(moderation));

  return (
    <>
      <IconButton
        label="More"
        icon="ellipsis-horizontal"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={authorName}
          onClose={close}
          choices={[
            canBecome(true, item) && {
              title: 'Mark Done',
              detail: 'No reply needed',
              icon: 'checkmark-circle-outline',
              onPress() {
                setDone(true);
                onSettled();
              },
            },
            canBecome(false, item) && {
              title: 'Reopen',
              icon: 'arrow-undo-outline',
              onPress: () => setDone(false),
            },
            hasTeam(workspace) && {
              title: item.assigneeId ? 'Reassign' : 'Assign',
              icon: 'person-add-outline',
              onPress: () => withPlan('elite', () => setSheet('assign')),
            },
            !!url && {
              title: `Open in ${platform.name}`,
              detail: url.split('/')[2],
              icon: 'open-outline',
              onPress: () => Linking.openURL(url).catch(showFailure),
            },
            canModerate && {
              title: 'Hide comment',
              icon: 'eye-off-outline',
              isDanger: true,
              onPress: ask('hidden'),
            },
            canModerate && {
              title: 'Ban author',
              icon: 'ban-outline',
              isDanger: true,
              onPress: ask('banned'),
            },
          ]}
        />
      )}
      {sheet === 'assign' && <AssignSheet item={item} onClose={close} />}
      {(sheet === 'hidden' || sheet === 'banned') && (
        <ConfirmSheet
          isDanger
          onClose={close}
          onConfirm={() => moderate(copy, item, sheet)}
          {...(sheet === 'banned'
            ? {
                title: `Ban ${authorName}?`,
                confirmLabel: 'Ban',
                subtitle: `This comment and their future ones are hidden from your channel. Only ${platform.name} can lift the ban.`,
              }
            : {
                title: 'Hide this comment?',
                confirmLabel: 'Hide',
                subtitle: `It and its replies stop showing on ${platform.name}. This cannot be undone.`,
              })}
        >
          <Card>
            <Text numberOfLines={6}>{item.text}</Text>
          </Card>
        </ConfirmSheet>
      )}
    </>
  );
}
