import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchOffline, looseText } from './support/launch';

test('the release entry opens on sign-in, with this system’s own provider', async () => {
  jest.useFakeTimers();
  const errors = jest.spyOn(console, 'error');
  launchOffline();
  const [own, other] =
    Platform.OS === 'ios' ? [/Apple/, /Google/] : [/Google/, /Apple/];
  await screen.findByRole('button', { name: own });
  expect(screen.queryByRole('button', { name: other })).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Email'), 'ada@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(/connection/);
  expect(looseText(screen.toJSON())).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
