import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AddIdeaButton } from '../../components/AddIdeaButton';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlatformMarks } from '../../components/PlatformMarks';
import { Text } from '../../components/Text';
import { useCopy } from '../../context/WorkspaceContext';
import { awaitsReply } from '../../domain/inboxFilter';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { ownWords } from '../../domain/priority';
import { faqFrom } from '../../domain/savedReplies';
import { excerpt, formatCount } from '../../domain/text';
import type { QuestionGroup } from '../../domain/topQuestions';
import { useRecord } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

export function QuestionCard({
  group: { id, title: question, items },
}: {
  group: QuestionGroup;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const replies = useCopy().collection('replies');
  const faq = useRecord('knowledge', id);
  const title = excerpt(question, MAX_TITLE_LENGTH);
  const waiting = items.filter(awaitsReply);
  const wordings = [
    ...new Set(
      items
        .slice(0, 12)
        .map(item => excerpt(ownWords(item.text), MAX_TITLE_LENGTH)),
    ),
  ];

  function saveAsFaq() {
    const answered = items.find(item => replies.get(item.lastReplyId ?? ''));
    const answer =
      answered &&
      faqFrom(answered, replies.get(answered.lastReplyId ?? '')?.body ?? '');
    navigation.navigate(
      'KnowledgeEntry',
      faq
        ? { entryId: faq.id }
        : { start: { category: 'faq', ...answer, id, title } },
    );
  }

  return (
    <Card testID="question-group" style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.count}>
          <Text maxFontSizeMultiplier={1.3} variant="title" color="heading">
            {formatCount(items.length)}
          </Text>
          <Text maxFontSizeMultiplier={1.3} variant="small" color="quiet">
            asked
          </Text>
        </View>
        <View style={[layout.fill, layout.tightStack]}>
          <Text variant="row">{title}</Text>
          <View style={layout.wrap}>
            {waiting.length > 0 ? (
              <Badge
                tone="warning"
                label={`${formatCount(waiting.length)} unanswered`}
              />
            ) : (
              <Badge tone="positive" label="None waiting" />
            )}
            <PlatformMarks
              platformKeys={[...new Set(items.map(item => item.platformKey))]}
            />
          </View>
        </View>
      </View>
      <View style={styles.quotes}>
        {wordings
          .filter(wording => wording !== title)
          .slice(0, 2)
          .map(wording => (
            <Text
              key={wording}
              color="supporting"
              numberOfLines={2}
            >{`“${wording}”`}</Text>
          ))}
      </View>
      <View style={layout.wrap}>
        <Button
          size="small"
          kind={waiting.length > 0 ? 'main' : 'quiet'}
          label={waiting.length > 0 ? 'Answer' : 'View'}
          style={layout.grow}
          onPress={() =>
            navigation.navigate('Thread', {
              itemId: (waiting[0] ?? items[0])?.id ?? id,
              groupIds: items.map(item => item.id),
            })
          }
        />
        <Button
          size="small"
          kind="quiet"
          icon={faq && 'checkmark'}
          label={faq ? 'In FAQs' : 'Save as FAQ'}
          onPress={saveAsFaq}
          style={layout.grow}
        />
        <AddIdeaButton
          id={id}
          title={title}
          notes={`Your audience asked:\n${wordings.join('\n')}`}
          label="Add as idea"
          kind="quiet"
          style={layout.grow}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 8, marginBottom: 12, paddingBottom: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  count: {
    minWidth: 58,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fill,
  },
  quotes: {
    gap: 4,
    paddingStart: 12,
    borderStartWidth: 2,
    borderColor: palette.outline,
  },
}));
