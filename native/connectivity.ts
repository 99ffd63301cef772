import NetInfo from '@react-native-community/netinfo';

export function watchConnectivity(listener: (isOnline: boolean) => void): void {
  // NetInfo would otherwise poll a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
