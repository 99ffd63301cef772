import { readReleaseSettings } from '../native/releaseSettings';
import stated from '../settings.json';

// Gradle and Xcode run this before a release, which could otherwise only fail at launch.
try {
  readReleaseSettings(stated);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
