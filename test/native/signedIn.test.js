import { act, fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from '../../src/navigation/areas';
import { navigationRef } from '../../src/navigation/openLink';
import { launchOffline, looseText } from './support/launch';
import { storeSignedInCopy } from './support/storedCopy';

const SHOWN_ON_TAB = {
  Inbox: /Which flour is that/,
  Pipeline: /Rye starter diary/,
  Copilot: /brief/i,
  Analytics: /1,200/,
  Home: /of 100/,
};
const PARAMS = {
  itemId: 'question',
  contentId: 'post',
  entryId: 'entry',
  parts: [{ title: 'Ovens', body: 'Steam helps.' }],
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

test('offline, the release entry draws every tab and screen from the stored copy', async () => {
  await storeSignedInCopy();
  jest.useFakeTimers();
  // A crash that an error boundary catches is logged here too.
  const errors = jest.spyOn(console, 'error');
  launchOffline();
  await screen.findByRole('tab', { name: 'Inbox, 1 unanswered' });

  for (const [tab, text] of Object.entries(SHOWN_ON_TAB)) {
    fireEvent.press(screen.getByRole('tab', { name: new RegExp(`^${tab}`) }));
    await settle();
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
    expect(looseText(screen.toJSON())).toEqual([]);
  }
  for (const name of Object.keys(SCREENS)) {
    act(() => navigationRef.navigate(name, PARAMS));
    await settle();
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(looseText(screen.toJSON())).toEqual([]);
    act(() => navigationRef.goBack());
    await settle();
  }
  expect(errors).not.toHaveBeenCalled();
});
