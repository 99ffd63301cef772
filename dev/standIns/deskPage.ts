import { Router } from 'express';
import { html, page } from './html';
import type { InboxControl } from './kit';
import type { MailControl } from './mail';

/** Lets a developer write as the audience and see what was posted or mailed. */
export function deskPage(
  platforms: Record<string, InboxControl>,
  mail: MailControl,
): Router {
  const router = Router();
  const accounts = () =>
    Object.entries(platforms).flatMap(([name, control]) =>
      control
        .accounts()
        .map(handle => ({ label: `${handle} on ${name}`, handle, control })),
    );

  router.get('/', (_, response) => {
    const posts = accounts().flatMap(({ label, handle, control }) =>
      control
        .posted(handle)
        .map(({ text }) => html`<li><b>${label}</b>: ${text}</li>`),
    );
    const mails = mail
      .received()
      .map(
        ({ to, subject, text }) =>
          html`<li><b>To ${to.join(', ')}: ${subject}</b><br />${text}</li>`,
      );
    response.send(
      page(
        'Stand-ins',
        html` <h2>Write as the audience</h2>
          <form method="post">
            <label
              >To
              <select name="to">
                ${accounts().map(
                  ({ label }) => html`<option>${label}</option>`,
                )}
              </select></label
            >
            <label
              >From <input name="from" value="Alex Rivera" required
            /></label>
            <label>Text <textarea name="text" required></textarea></label>
            <div class="actions">
              <button name="type" value="mention">Post publicly</button>
              <button name="type" value="dm">Send privately (Mastodon)</button>
            </div>
          </form>
          <h2>Posted through the app</h2>
          <ul>
            ${posts.length > 0 ? posts : html`<li>Nothing yet.</li>`}
          </ul>
          <h2>Mail</h2>
          <ul>
            ${mails.length > 0 ? mails : html`<li>Nothing yet.</li>`}
          </ul>
          <p><a href="/purchases">Renew, end or refund a purchase</a></p>`,
      ),
    );
  });

  router.post('/', ({ body: { to, from, text, type } }, response) => {
    const account = accounts().find(({ label }) => label === to);
    account?.control.receive(account.handle, [
      {
        from,
        text,
        type: account.control === platforms.Mastodon ? type : undefined,
      },
    ]);
    response.redirect(303, '/');
  });

  router.get('/legal/:name', (request, response) =>
    response.send(
      page(
        request.params.name,
        html`<p>A release links to the operator’s own page here.</p>`,
      ),
    ),
  );

  return router;
}
