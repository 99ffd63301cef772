import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ReportButton } from '../components/copilot/ReportButton';
import { AiByline, SourceChips } from '../components/copilot/Sources';
import { useCopilotGate } from '../components/copilot/useCopilotGate';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { askCopilot } from '../data/copilot/askCopilot';
import { BRIEF_ID, type Insight } from '../domain/records/copilot';
import { dayOf } from '../domain/time';
import { useFacts } from '../hooks/useFacts';
import { usePlan } from '../hooks/usePlan';
import { useLoadState, useRecord } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import { layout } from '../theme/measures';
import { clockTime, shortDate } from '../utils/formatTime';
import { BriefActionCard } from './copilot/BriefActionCard';
import { useAddToMission } from './home/useAddToMission';

function Brief({ brief }: { brief: Insight }) {
  const { title, text, actions } = brief;
  const mission = useAddToMission();
  return (
    <>
      <Text role="heading" variant="title" color="heading">
        {title}
      </Text>
      <Text color="supporting">{text}</Text>
      <Text role="heading" variant="section">
        Recommended actions
      </Text>
      {actions.map((action, place) => (
        <BriefActionCard
          key={action.id}
          action={action}
          number={place + 1}
          mission={mission}
        />
      ))}
      {mission.sheet}
      <View>
        <View style={layout.row}>
          <AiByline label="Written by AI" />
          <ReportButton
            text={[
              title,
              text,
              ...actions.map(action => `${action.title}: ${action.reason}`),
            ].join('\n')}
          />
        </View>
        <SourceChips grounding={brief} />
      </View>
    </>
  );
}

export function BriefScreen() {
  const user = useUserData();
  const { id: workspaceId, timeZone } = useWorkspace();
  const { isActive } = usePlan();
  const brief = useRecord('insights', BRIEF_ID);
  const isLoaded = useLoadState('insights') === 'ready';
  const currentFacts = useFacts();
  const { withCopilot, consentSheet } = useCopilotGate();
  const write = useTask(() =>
    askCopilot(user, 'brief', { workspaceId, facts: currentFacts() }),
  );
  const generate = () => withCopilot(write.run);

  const generateIfStale = useEffectEvent(() => {
    if (
      isActive &&
      dayOf(brief?.createdAt ?? 0, timeZone) !== dayOf(Date.now(), timeZone)
    ) {
      generate();
    }
  });
  useEffect(() => {
    if (isLoaded) {
      generateIfStale();
    }
  }, [isLoaded]);
  const isWaiting = write.isBusy || !isLoaded;
  const written =
    brief &&
    `${shortDate(brief.createdAt, timeZone)}, ${clockTime(
      brief.createdAt,
      timeZone,
    )}`;

  return (
    <Screen>
      <Header
        title="Operating brief"
        subtitle={write.isBusy ? 'Writing…' : written}
        actions={
          <IconButton
            label="Generate again"
            icon="refresh"
            disabled={write.isBusy}
            onPress={generate}
          />
        }
      />
      <ScreenBody>
        {write.problem && (
          <Banner tone="error" message={write.problem.message} />
        )}
        {isWaiting && <SkeletonRows count={brief ? 1 : 4} />}
        {brief && <Brief brief={brief} />}
        {!brief && !isWaiting && (
          <EmptyState
            icon="reader-outline"
            title="No brief yet"
            message="Copilot reads your figures, pipeline and audience questions, and recommends what to do today."
          >
            <Button
              size="capsule"
              label="Generate operating brief"
              onPress={generate}
            />
          </EmptyState>
        )}
      </ScreenBody>
      {consentSheet}
    </Screen>
  );
}
