import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult } from 'expo-background-task';
import scheduler from 'expo-background-task/build/ExpoBackgroundTaskModule';
import tasks from 'expo-task-manager/build/ExpoTaskManager';
import { DeviceEventEmitter } from 'react-native';
import { background } from '../../native/background';
import { watchConnectivity } from '../../native/connectivity';

test('a wake-up runs the work and tells the system how it went', async () => {
  background.define(
    jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error()),
  );
  for (const eventId of [1, 2]) {
    DeviceEventEmitter.emit(tasks.EVENT_NAME, {
      executionInfo: { eventId, taskName: 'refresh-inbox' },
    });
    await new Promise(setImmediate);
  }
  expect(
    tasks.notifyTaskFinishedAsync.mock.calls.map(([, { result }]) => result),
  ).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Failed]);
});

test('refresh is asked for every 15 minutes until it is turned off', async () => {
  background.define(async () => {});
  await background.setEnabled(true);
  expect(scheduler.registerTaskAsync).toHaveBeenCalledWith('refresh-inbox', {
    minimumInterval: 15,
  });
  tasks.isTaskRegisteredAsync.mockResolvedValue(true);
  await background.setEnabled(false);
  expect(scheduler.unregisterTaskAsync).toHaveBeenCalledWith('refresh-inbox');
});

test('only a known disconnection is offline, and no outside address is polled', () => {
  const listener = jest.fn();
  watchConnectivity(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) {
    report({ isConnected, isInternetReachable: false });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
