import NetInfo from '@react-native-community/netinfo';
import '@shopify/flash-list/jestSetup';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('../../../settings.json', () => require('./settings'));

/** Runs the release entry with no network, and draws what it registered under the native projects' name. */
export function launchOffline() {
  NetInfo.addEventListener.mockImplementation(listener =>
    listener({ isConnected: false }),
  );
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, provide] = register.mock.calls.find(
    ([name]) => name === 'CreatorInbox',
  );
  const Root = provide();
  render(<Root />);
}

/** Strings that are not inside a `Text`, which a browser draws and a phone refuses. */
export function looseText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (Array.isArray(node) ? node : node.children ?? []).flatMap(looseText);
}
