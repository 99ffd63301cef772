import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { dateTimePicker } from '../../native/dateTimePicker';

jest.mock('../../src/context/AppearanceContext', () => ({
  useAppearance: () => ({
    scheme: 'dark',
    palette: require('../../src/theme/palette').PALETTES.dark,
  }),
}));

test('the system’s picker opens in the workspace’s zone and gives an instant', async () => {
  const [value, timestamp] = [Date.UTC(2027, 0, 8), Date.UTC(2027, 0, 9)];
  const onChange = jest.fn();
  render(
    <dateTimePicker.Field
      label="Date"
      mode="date"
      text="Jan 8"
      timeZone="Asia/Tokyo"
      value={value}
      onChange={onChange}
    />,
  );
  const pickOn = {
    async ios() {
      const picker = screen.getByLabelText('Date');
      act(() => picker.props.onChange({ nativeEvent: { timestamp } }));
      return picker.props;
    },
    async android() {
      const { open } = NativeModules.RNCDatePicker;
      expect(open).not.toHaveBeenCalled();
      open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
      await act(async () =>
        fireEvent.press(screen.getByLabelText('Date, Jan 8')),
      );
      return open.mock.lastCall[0];
    },
  };
  expect((await pickOn[Platform.OS]()).timeZoneName).toBe('Asia/Tokyo');
  expect(onChange.mock.calls).toEqual([[timestamp]]);
});

test('the system’s Sunday, 1, is the app’s 0', () => {
  expect(dateTimePicker.firstWeekday()).toBe(0);
});
