import { runMain } from '../dev/stack/processes';
import { buildFunctions } from './buildFunctions';
import { checkAutolinking } from './checkAutolinking';
import { buildPhoneBundle } from './phoneBundle';

runMain(async () => {
  checkAutolinking('ios');
  checkAutolinking('android');
  await buildFunctions();
  await buildPhoneBundle('ios', '-O0');
  await buildPhoneBundle('android', '-O0');
  console.log(
    'Built build/ios.bundle, build/android.bundle and functions/build/prod.',
  );
});
