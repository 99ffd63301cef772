import * as v from 'valibot';
import type { AppSettings } from '../src/device/settings';

export const APP_RETURN_URL = 'creatorinbox://connected';

const FilledSchema = v.pipe(v.string(), v.nonEmpty());
const HttpsSchema = v.pipe(v.string(), v.startsWith('https://'));

const StatedSchema = v.object({
  firebase: v.object({ apiKey: FilledSchema, projectId: FilledSchema }),
  functionsUrl: v.pipe(
    HttpsSchema,
    v.transform(url => url.replace(/\/+$/, '')),
  ),
  googleWebClientId: FilledSchema,
  termsUrl: HttpsSchema,
  privacyUrl: HttpsSchema,
});

export function readReleaseSettings(
  stated: unknown,
): AppSettings & { googleWebClientId: string } {
  const result = v.safeParse(StatedSchema, stated);
  if (!result.success) {
    throw new Error(
      `Set ${result.issues
        .map(issue => v.getDotPath(issue))
        .join(', ')} in settings.json. See docs/deploying.md.`,
    );
  }
  return { ...result.output, returnUrl: APP_RETURN_URL };
}
