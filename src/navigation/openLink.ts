import { createNavigationContainerRef } from '@react-navigation/native';
import { INBOX_VIEWS } from '../domain/inboxFilter';
import { STAGES } from '../domain/records/contentItem';
import type { StackParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

const PLAIN_SCREENS = {
  connections: 'Connections',
  outbox: 'Outbox',
  approvals: 'Approvals',
  questions: 'TopQuestions',
  knowledge: 'KnowledgeBase',
  brief: 'Brief',
} as const;

function openTab(tab: StackParams['Tabs']): void {
  navigationRef.navigate('Tabs', tab, { pop: true });
}

/** Takes a `Link`. One that this build does not know does nothing. */
export function openLink(link: string): void {
  const [place = '', detail] = link.split('/');
  switch (place) {
    case 'inbox':
      return openTab({
        screen: 'Inbox',
        params: { view: INBOX_VIEWS.find(view => view === detail) },
      });
    case 'pipeline':
      return openTab({
        screen: 'Pipeline',
        params: {
          view: 'board',
          stage: STAGES.find(stage => stage === detail),
        },
      });
    case 'calendar':
      return openTab({
        screen: 'Pipeline',
        params: { view: 'calendar', day: detail },
      });
    case 'copilot':
      return openTab({ screen: 'Copilot' });
    case 'analytics':
      return openTab({ screen: 'Analytics' });
    case 'thread':
      return navigationRef.navigate('Thread', { itemId: detail ?? '' });
    case 'editor':
      return navigationRef.navigate('Editor', { contentId: detail });
  }
  if (place in PLAIN_SCREENS) {
    navigationRef.navigate(PLAIN_SCREENS[place as keyof typeof PLAIN_SCREENS]);
  }
}
