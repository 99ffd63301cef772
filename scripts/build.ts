import { runMain } from '../dev/stack/processes';
import { buildFunctions } from './buildFunctions';
import { buildPhoneBundle } from './phoneBundle';

runMain(async () => {
  await buildFunctions();
  await buildPhoneBundle('ios', '-O0');
  await buildPhoneBundle('android', '-O0');
  console.log(
    'Built build/ios.bundle, build/android.bundle and functions/build/prod.',
  );
});
