import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabHeader } from '../components/Header';
import { LapseNotice } from '../components/LapseNotice';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { WrapCell } from '../components/TextScale';
import { useWorkspace } from '../context/WorkspaceContext';
import { dayOf } from '../domain/time';
import { useDisplayName } from '../hooks/useDisplayName';
import { useFigures, type Figures } from '../hooks/useFigures';
import { useNow } from '../hooks/useNow';
import { layout } from '../theme/measures';
import { formatDay } from '../utils/formatTime';
import { FirstStep } from './home/FirstStep';
import { HealthTile } from './home/HealthTile';
import { InboxTile } from './home/InboxTile';
import { MissionCard } from './home/MissionCard';
import { NextPostTile } from './home/NextPostTile';
import { PipelineTile } from './home/PipelineTile';

const ROWS: ComponentType<{ figures: Figures }>[][] = [
  [HealthTile],
  [MissionCard],
  [InboxTile, NextPostTile],
  [PipelineTile],
];

function greetingAt(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

/** Mission Control. */
export function HomeScreen() {
  const now = useNow();
  const { timeZone } = useWorkspace();
  const figures = useFigures();
  const [firstName] = useDisplayName().split(/[\s@]/);
  const isNew = figures?.creatorHealth === null;

  return (
    <Screen>
      <TabHeader
        above={formatDay(dayOf(now, timeZone), 'long')}
        title={`${isNew ? 'Welcome' : greetingAt(now)}, ${firstName}`}
      />
      <ScreenBody style={styles.body}>
        <LapseNotice />
        {isNew && <FirstStep />}
        {figures ? (
          ROWS.map((tiles, row) => (
            <View key={row} style={layout.tiles}>
              {tiles.map((Tile, column) => (
                <WrapCell key={column} width={125}>
                  <ErrorBoundary>
                    <Tile figures={figures} />
                  </ErrorBoundary>
                </WrapCell>
              ))}
            </View>
          ))
        ) : (
          <SkeletonRows />
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: 10 } });
