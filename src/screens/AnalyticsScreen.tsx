import type { ComponentType } from 'react';
import { ConnectButton } from '../components/ConnectButton';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabHeader } from '../components/Header';
import { LapseNotice } from '../components/LapseNotice';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { useIsOnline } from '../context/RuntimeContext';
import { useFigures, type Figures } from '../hooks/useFigures';
import { AudienceCard } from './analytics/AudienceCard';
import { HealthCard } from './analytics/HealthCard';
import { InsightCards } from './analytics/InsightCards';
import { RepliesCard } from './analytics/RepliesCard';
import { TimesCard } from './analytics/TimesCard';

function ConnectPrompt() {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No numbers yet"
      message="Connect an account to follow your audience and see how it grows."
    >
      <ConnectButton />
    </EmptyState>
  );
}

function cardsFor({
  accounts,
  creatorHealth,
}: Figures): ComponentType<{ figures: Figures }>[] {
  if (accounts.length > 0) {
    return [AudienceCard, HealthCard, InsightCards, RepliesCard, TimesCard];
  }
  return creatorHealth === null ? [ConnectPrompt] : [ConnectPrompt, HealthCard];
}

export function AnalyticsScreen() {
  const figures = useFigures();
  return (
    <Screen>
      <TabHeader
        title="Analytics"
        subtitle={useIsOnline() ? 'Last 30 days' : 'Last 30 days · offline'}
      />
      <ScreenBody>
        <LapseNotice />
        {figures ? (
          cardsFor(figures).map((Card, index) => (
            <ErrorBoundary key={index}>
              <Card figures={figures} />
            </ErrorBoundary>
          ))
        ) : (
          <SkeletonRows />
        )}
      </ScreenBody>
    </Screen>
  );
}
