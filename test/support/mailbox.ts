import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(options: SMTPServerOptions = {}, port = 0) {
  const mails: { to: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: options.cert ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, text })));
        done();
      }, done);
    },
    ...options,
  });
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (smtp.server.address() as AddressInfo).port,
    mails,
    /** The code in the newest mail to this address. */
    codeFor: (email: string) => mails.findLast((mail) => mail.to === email)?.text.match(/\b\d{8}\b/)?.[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
