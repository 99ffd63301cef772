import { messages } from '../support/accounts';
import { expect, standIns, test } from './fixtures';
import { enlargeText } from './largeText';

const COUNT = 60;
const FAILED = [58, 45, 44, 33, 22, 0];

/** The rows in sight from the top down, and every place where they leave a gap or overlap. */
function inSight(list) {
  const edges = list.getBoundingClientRect();
  const rows = [...list.querySelectorAll('[data-testid="inbox-row"]')]
    .map(row => ({
      number: Number(row.innerText.match(/Message (\d+)/)[1]),
      ...row.parentElement.getBoundingClientRect().toJSON(),
    }))
    .filter(({ top, bottom }) => bottom > edges.top && top < edges.bottom)
    .sort((a, b) => a.top - b.top);
  const last = rows.at(-1);
  return {
    first: rows[0]?.number,
    last: last?.number,
    faults: [
      !(rows[0]?.top <= edges.top + 1) && 'blank above',
      !(last?.bottom >= edges.bottom - 1 || last?.number === 0) &&
        'blank below',
      ...rows
        .slice(1)
        .map(
          ({ number, top }, above) =>
            (number !== rows[above].number - 1 ||
              Math.abs(top - rows[above].bottom) > 1) &&
            `misplaced ${number}`,
        ),
    ].filter(Boolean),
  };
}

for (const fontScale of [1, 2]) {
  test(`with text at ${fontScale}×, rows stay end to end through scrolling, turning and a retry`, async ({
    app,
    page,
    creator,
  }) => {
    const { handle } = await creator.addAccount(
      'mastodon',
      messages(COUNT, Date.now() - 60_000).map((message, n) => ({
        ...message,
        text: message.text + ' Which lens is that?'.repeat(n % 5),
        type: n % 3 === 0 ? 'dm' : undefined,
      })),
    );
    await enlargeText(page, fontScale);
    await app.openInbox(creator);
    await expect(app.choice(`All ${COUNT}`)).toBeVisible();
    await standIns.traffic.inject({
      account: handle,
      path: '/statuses',
      method: 'POST',
      status: 422,
      times: FAILED.length,
    });
    for (const item of await creator.stored('items')) {
      if (FAILED.includes(Number(item.text.match(/Message (\d+)/)[1]))) {
        await creator.api('replies.send', creator.confirm(item, 'The 35 mm.'));
      }
    }
    await expect
      .poll(async () => (await creator.stored('replies')).map(r => r.state))
      .toEqual(FAILED.map(() => 'failed'));

    const list = page.getByTestId('inbox-list');
    const expectInSight = wanted =>
      expect
        .poll(() => list.evaluate(inSight))
        .toMatchObject({ faults: [], ...wanted });
    async function scrollBy(distance, wanted?) {
      await list.evaluate((element, by) => (element.scrollTop += by), distance);
      await expectInSight(wanted);
    }

    await scrollBy(100_000, { last: 0 });
    await expect(app.button('Retry').first()).toBeVisible();
    while (await list.evaluate(element => element.scrollTop)) {
      await scrollBy(-330);
    }
    await expect(app.rows().first()).toContainText('Message 59');
    await app.inspect(`inbox-failed-send-${fontScale}x`);
    for (const distance of [90, 90, 400, -120, 2_500, 200, -900]) {
      await scrollBy(distance);
    }
    expect(await app.rows().count()).toBeLessThan(15);

    for (const [width, height] of [
      [844, 390],
      [320, 568],
      [820, 1180],
    ]) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(300);
      for (const distance of [0, 900, -170, -170, -170, -170]) {
        await scrollBy(distance);
      }
    }

    await app.choice(/^Unanswered/).click();
    await expectInSight({ first: 59 });
    await app.choice(/^All/).click();
    await app.button('Retry').first().click();
    await expect(app.row(/Message 58/)).toContainText('Answered');
    await expectInSight({ first: 59 });
  });
}
