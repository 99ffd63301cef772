import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../ports';
import type { Kit } from './kit';

export type SeenMail = { to: string[]; subject: string; text: string };
export type MailControl = { received(address?: string): SeenMail[] };

/** An SMTP server that delivers nothing. It refuses addresses at `bounce.test`. */
export async function startMailStandIn(kit: Kit, port: number) {
  const seen = kit.state<SeenMail[]>('mail', []);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, answer) =>
      answer(
        address.endsWith('@bounce.test')
          ? new Error('No such mailbox')
          : undefined,
      ),
    onData(stream, { envelope }, answer) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          seen.push({
            to: envelope.rcptTo.map(({ address }) => address),
            subject,
            text,
          });
          answer();
        }, answer);
    },
  });
  const listener = smtp.listen(port, HOST);
  await once(listener, 'listening');
  const control: MailControl = {
    received: address =>
      seen.filter(({ to }) => !address || to.includes(address)),
  };
  return {
    control,
    port: (listener.address() as AddressInfo).port,
    close: () => listener.close(),
  };
}
