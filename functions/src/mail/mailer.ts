import * as v from 'valibot';
import { SECOND_MS } from '../../../src/domain/time';
import {
  readOptionalSetting,
  readSetting,
  type Environment,
} from '../readSetting';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void> };

type SmtpServer = {
  host: string;
  port?: number;
  secure?: boolean;
  requireTLS?: boolean;
  auth?: { user: string; pass: string };
};

/** Someone is waiting in the app, which gives up after 20 s. */
const PATIENCE_MS = 6 * SECOND_MS;

export function smtpMailer(smtp: SmtpServer, from: string): Mailer {
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      await createTransport({
        ...smtp,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      }).sendMail({ ...mail, from });
    },
  };
}

const SmtpUrlSchema = v.pipe(
  v.string(),
  v.url(),
  v.regex(/^smtps?:\/\/([^%]|%[\da-f]{2})+$/i),
  v.transform((address): SmtpServer => {
    const { protocol, hostname, port, username, password } = new URL(address);
    return {
      host: hostname,
      port: Number(port) || undefined,
      secure: protocol === 'smtps:',
      requireTLS: true,
      auth: username
        ? {
            user: decodeURIComponent(username),
            pass: decodeURIComponent(password),
          }
        : undefined,
    };
  }),
);

export function readMailer(env: Environment): Mailer | undefined {
  const smtp = readOptionalSetting(
    env,
    'SMTP_URL',
    SmtpUrlSchema,
    'an address such as smtps://user:password@host, with its password percent-encoded',
  );
  return (
    smtp &&
    smtpMailer(
      smtp,
      readSetting(
        env,
        'MAIL_FROM',
        v.pipe(v.string(), v.includes('@')),
        'the address that invitations come from',
      ),
    )
  );
}
