import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CheckRing } from '../../components/CheckRing';
import { RowMark } from '../../components/PlatformMarks';
import { Row } from '../../components/Row';
import { showProblem } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { submitPost } from '../../data/actions/approvals';
import { sendPost, type ConfirmedPost } from '../../data/actions/content';
import { measure } from '../../domain/length';
import { toggled } from '../../domain/lists';
import { platformOf } from '../../domain/platforms';
import { postRuleOf } from '../../domain/posting';
import {
  needsReconnect,
  type Connection,
} from '../../domain/records/connection';
import type { ContentItem } from '../../domain/records/contentItem';
import type { Reply } from '../../domain/records/reply';
import { plural } from '../../domain/text';
import { usePlanGate } from '../../hooks/usePlan';
import { usePlatforms } from '../../hooks/usePlatforms';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { newId } from '../../utils/newId';
import { ConfirmPostSheet } from './ConfirmPostSheet';
import { PostResult } from './PostResult';
import { useSubmissions } from './useSubmissions';

type Props = {
  item: ContentItem;
  text: string;
  accounts: Connection[];
  posts: Reply[];
};

/** The accounts that the app can post to, each with its result once it has one. */
export function Accounts({ item, text, accounts, posts }: Props) {
  const navigation = useNavigation();
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const { waiting } = useSubmissions(item, posts);
  const platforms = usePlatforms();
  const gate = usePlanGate();
  const [confirming, setConfirming] = useState<ConfirmedPost[]>();
  // Where a platform has several accounts, the user says which.
  const soleIds = accounts
    .filter(
      account =>
        !accounts.some(
          other =>
            other !== account && other.platformKey === account.platformKey,
        ),
    )
    .map(({ id }) => id);
  const [chosenIds = soleIds, setChosenIds] = useState<string[]>();

  const rows = accounts.map(connection => ({
    connection,
    results: [...posts, ...waiting].filter(
      post => post.connectionId === connection.id,
    ),
    problem: needsReconnect(connection)
      ? `${
          isOwner ? 'Reconnect' : 'The owner must reconnect'
        } this account to post.`
      : measure(
          postRuleOf(platformOf(connection.platformKey, platforms), connection),
          text,
        ).problem,
  }));
  const open = rows.filter(({ results }) => results.length === 0);
  const chosen = open.filter(
    ({ connection, problem }) => !problem && chosenIds.includes(connection.id),
  );

  const freeze = () =>
    chosen.map(({ connection }) => ({
      replyId: newId(),
      connection,
      body: text,
    }));
  const submit = useTask(
    () => Promise.all(freeze().map(post => submitPost(copy, item, post))),
    showProblem,
  );
  const postLabel =
    chosen.length > 0 ? `Post to ${plural(chosen.length, 'account')}` : 'Post';

  function drawRow({ connection, results, problem }: (typeof rows)[number]) {
    const { id, name, handle, platformKey } = connection;
    const mark = <RowMark platformKey={platformKey} />;
    if (results.length > 0) {
      return results.map(post => (
        <PostResult key={post.id} post={post} connection={connection} />
      ));
    }
    if (problem) {
      return (
        <Row
          key={id}
          leading={mark}
          title={handle}
          detail={problem}
          detailColor="error"
          onPress={
            isOwner && needsReconnect(connection)
              ? () => navigation.navigate('Connections')
              : undefined
          }
        />
      );
    }
    const isChosen = chosenIds.includes(id);
    return (
      <Pressable
        key={id}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={handle}
        onPress={() => setChosenIds(toggled(chosenIds, id))}
        style={({ pressed }) => pressed && layout.pressed}
      >
        <Row
          leading={mark}
          title={name}
          detail={handle}
          trailing={<CheckRing isChecked={isChosen} />}
        />
      </Pressable>
    );
  }

  return (
    <>
      <RowGroup title="Post from here">{rows.flatMap(drawRow)}</RowGroup>
      {open.length > 0 && (
        <Button
          label={isOwner ? postLabel : 'Submit for approval'}
          disabled={chosen.length === 0 || !text}
          onPress={() =>
            isOwner
              ? gate('send', () => setConfirming(freeze()))
              : gate('elite', submit.run)
          }
        />
      )}
      {confirming && (
        <ConfirmPostSheet
          accounts={confirming.map(post => post.connection)}
          body={confirming[0]?.body ?? ''}
          onConfirm={() =>
            Promise.all(confirming.map(post => sendPost(copy, item, post)))
          }
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
