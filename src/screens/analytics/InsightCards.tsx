import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReportButton } from '../../components/copilot/ReportButton';
import { AiByline } from '../../components/copilot/Sources';
import { useCopilotGate } from '../../components/copilot/useCopilotGate';
import { Text } from '../../components/Text';
import { useUserData } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { AI_STATUS, askCopilot } from '../../data/copilot/askCopilot';
import { DAY_MS } from '../../domain/time';
import { useFacts } from '../../hooks/useFacts';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlan';
import { useRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';

export function InsightCards() {
  const user = useUserData();
  const { id: workspaceId, timeZone } = useWorkspace();
  const now = useNow();
  const currentFacts = useFacts();
  const { withCopilot, consentSheet } = useCopilotGate();
  const cards = useRecords('insights').filter(
    insight => insight.kind === 'insight',
  );
  const writtenAt = cards[0]?.createdAt;
  const write = useTask((wasAsked: boolean) =>
    askCopilot(user, 'insights', {
      workspaceId,
      facts: currentFacts(),
      wasAsked,
    }),
  );

  const isDue = usePlan().isActive && now - (writtenAt ?? 0) > DAY_MS;
  const refreshIfAllowed = useEffectEvent(
    () =>
      user.runtime.online.get() &&
      user.local.get(AI_STATUS)?.hasConsented &&
      write.run(false),
  );
  useEffect(() => {
    if (isDue) {
      void refreshIfAllowed();
    }
  }, [isDue]);

  return (
    <Card testID="insights" style={styles.card}>
      <AiByline label="AI insights" />
      {cards.map(({ id, title, text }) => (
        <View key={id} style={layout.tightStack}>
          <Text variant="row">{title}</Text>
          <Text color="supporting">{text}</Text>
        </View>
      ))}
      {!writtenAt && (
        <Text color="quiet">
          Copilot can put these figures into plain language. It uses no figure
          that it was not given.
        </Text>
      )}
      {write.problem && <Banner tone="error" message={write.problem.message} />}
      <View style={layout.wrap}>
        <Button
          kind="quiet"
          size="small"
          label={writtenAt ? 'Refresh' : 'Write insights'}
          isBusy={write.isBusy}
          onPress={() => withCopilot(() => write.run(true))}
        />
        {!!writtenAt && (
          <>
            <Text
              variant="caption"
              color="quiet"
              style={layout.grow}
            >{`Written ${ageOf(writtenAt, now, timeZone)}`}</Text>
            <ReportButton
              text={cards
                .map(({ title, text }) => `${title}: ${text}`)
                .join('\n')}
            />
          </>
        )}
      </View>
      {consentSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 8 } });
