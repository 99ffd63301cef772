import type { Page } from '../pages';
import { signInRef } from './signIn';

/** Only hands the platform's answer to the app, which finishes the sign-in as its user. */
export const returnToApp: Page = async (server, request, response) => {
  const returned = new URL(request.originalUrl, server.publicUrl).searchParams;
  const returnUrl: string | undefined = (
    await signInRef(server, returned.get('state') ?? '').get()
  ).get('returnUrl');
  response.set({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
  if (returnUrl) {
    response.redirect(`${returnUrl}?${returned}`);
  } else {
    response
      .status(400)
      .type('text')
      .send(
        'This sign-in has expired. Go back to Creator Inbox and connect again.',
      );
  }
};
