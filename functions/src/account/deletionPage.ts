import type { Page } from '../pages';

export const DELETION_PATH = '/delete-account';

/** The stores want this at a public address. The setting's schema keeps markup out of `supportEmail`. */
export const explainDeletion: Page = async ({ supportEmail }, _, response) =>
  response
    .set(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'",
    )
    .type('html').send(`<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Delete your Creator Inbox account</title>
<style>
  body { font: 16px/1.55 system-ui, sans-serif; max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  h1 { font-size: 1.6rem; line-height: 1.2 }
  h2 { font-size: 1.1rem; margin: 1.8rem 0 0 }
</style>
<main>
<h1>Delete your Creator Inbox account</h1>
<ol>
  <li>Open Creator Inbox and tap your initials, at the top of any tab.</li>
  <li>To keep a copy, tap <b>Export my data</b> first.</li>
  <li>Tap <b>Delete my account</b>, sign in again and confirm.</li>
</ol>
<h2>If you no longer have the app</h2>
<p>${
    supportEmail
      ? `Write to <a href="mailto:${supportEmail}">${supportEmail}</a> from your account’s address and ask for it to be deleted.`
      : 'Install it on any phone and sign in. You need no plan to delete your account.'
  }</p>
<h2>What is deleted</h2>
<p>Your login ends at once. Within minutes we delete your profile and every workspace you own, with its messages, replies, posts, knowledge, chats and figures, and ask each connected platform to revoke our access. This cannot be undone.</p>
<h2>What stays</h2>
<p>What you published stays on its platform. Work you did in someone else’s workspace passes to its owner, without your name. We keep the store’s record of each purchase, unlinked from you, so that you can restore it to a new account.</p>
<h2>Your subscription</h2>
<p>Deleting your account does not cancel it. Cancel it in the App Store or Google Play, or the store will keep charging you.</p>
</main>
</html>`);
