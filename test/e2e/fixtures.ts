import { test as base, expect } from '@playwright/test';
import { DEMO_PASSWORD, emulatedBackend } from '../../dev/actors';
import { currentPorts } from '../../dev/stack/environment';
import { remoteControls } from '../../dev/standIns/remote';
import { createCreator } from '../support/creators';
import { seriousViolations, smallTargets } from './accessibility';
import { clippedText } from './clipping';

export { expect };
export const standIns = remoteControls(currentPorts());

/** Chromium itself logs every refused or dropped request, which many tests cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource/;

export function signUp(person?) {
  return createCreator(emulatedBackend(), standIns, person);
}

/** The app in one browser, driven by what a user can see. Screens underneath stay in the page, hidden. */
export function drive(page) {
  const named = (role, name, within = page) =>
    within.getByRole(role, { name, exact: typeof name === 'string' });
  const app = {
    page,
    button: name => named('button', name),
    choice: name => named('radio', name).or(named('checkbox', name)),
    field: name =>
      page.getByLabel(name, { exact: true }).filter({ visible: true }),
    text: text =>
      page
        .getByText(text)
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden="true"] *)')),
    tab: name => named('tab', new RegExp(`^${name}`)),
    rows: () => page.getByTestId('inbox-row').filter({ visible: true }),
    row: text => app.rows().filter({ hasText: text }),

    sheet(title) {
      const sheet = named('dialog', title);
      return Object.assign(sheet, {
        button: name => named('button', name, sheet),
      });
    },

    async signIn({ email }) {
      await page.goto('/');
      await app.field('Email').fill(email);
      await app.field('Password').fill(DEMO_PASSWORD);
      await app.button('Sign in').click();
      await app.button('Settings').waitFor();
    },

    async openInbox(creator) {
      await app.signIn(creator);
      await app.tab('Inbox').click();
    },

    async openFromSettings(row) {
      await app.button('Settings').click();
      await app.button(new RegExp(`^${row}`)).click();
    },

    async reply(text) {
      await app.field('Your reply').fill(text);
      await app.button('Send').click();
      await app.sheet('Send this reply?').button('Send').click();
      await expect(app.sheet('Send this reply?')).toBeHidden();
    },

    /** Fails on a serious accessibility fault, a small touch target or clipped text. With SCREENSHOTS set, also saves the screen in light and dark. */
    async inspect(name) {
      await page.waitForTimeout(400);
      const faults = [
        ...(await seriousViolations(page)),
        ...(await smallTargets(page)),
        ...(await clippedText(page)),
      ];
      expect.soft(faults, name).toEqual([]);
      for (const colorScheme of process.env.SCREENSHOTS
        ? ['dark', 'light']
        : []) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `build/screenshots/${name}-${colorScheme}.png`,
        });
      }
    },
  };
  return app;
}

export const test = base.extend({
  /** Drives a page, and fails the test if that page logs an error. */
  watched: async ({}, use) => {
    const errors = [];
    await use(page => {
      page.on('pageerror', error => errors.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' &&
          !NETWORK_NOISE.test(message.text()) &&
          errors.push(message.text()),
      );
      return drive(page);
    });
    expect(errors).toEqual([]);
  },
  app: ({ page, watched }, use) => use(watched(page)),
  secondApp: async ({ browser, watched }, use) => {
    const context = await browser.newContext();
    await use(watched(await context.newPage()));
    await context.close();
  },
  creator: async ({}, use) => use(await signUp()),
});
