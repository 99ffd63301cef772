import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createRuntime } from '../src/data/runtime';
import type { AppSetup } from '../src/device';

export function registerApp(setup: AppSetup): void {
  const runtime = createRuntime(setup);
  const Root = () => <App runtime={runtime} />;
  AppRegistry.registerComponent(name, () => Root);
}
