import nodemailer from 'nodemailer';
import type { Settings } from '../settings/settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const IMPLICIT_TLS_PORT = 465;
const PATIENCE_MS = 10_000;

export function smtpMailer(settings: Settings): Mailer {
  const tls = settings.SMTP_TLS;
  const transport = nodemailer.createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: tls !== 'off',
    ignoreTLS: tls === 'off',
    tls: { rejectUnauthorized: tls === 'verify' },
    auth: settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
