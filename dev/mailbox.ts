import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CODE_LENGTH } from '@hourkin/domain/codes';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 20_000;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server on loopback that keeps the mail it receives in memory. */
export const startMailbox = async ({ onMail }: { onMail?: (mail: ReceivedMail) => void } = {}) => {
  const unreadMails: ReceivedMail[] = [];
  const emitter = new EventEmitter();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of session.envelope.rcptTo) {
          const mail = { to: recipient.address, subject, text };
          unreadMails.push(mail);
          onMail?.(mail);
        }
        emitter.emit('mail');
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  // A sender that is killed during a mail resets its connection, which SMTPServer emits as an error.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const { port } = smtpServer.server.address() as AddressInfo;

  /** Removes and returns the oldest unread mail to `address`, waiting for one if necessary. */
  const waitForMail = async (address: string): Promise<ReceivedMail> => {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = unreadMails.find(({ to }) => to === address.toLowerCase());
      if (mail) {
        unreadMails.splice(unreadMails.indexOf(mail), 1);
        return mail;
      }
      await once(emitter, 'mail', { signal });
    }
  };

  const waitForCode = async (address: string): Promise<string> => {
    const mail = await waitForMail(address);
    const code = CODE_PATTERN.exec(mail.text)?.[0];
    if (!code) throw new Error(`Mail "${mail.subject}" to ${address} contains no code`);
    return code;
  };

  return {
    url: `smtp://127.0.0.1:${port}`,
    waitForMail,
    waitForCode,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
};
