import { createTransport } from 'nodemailer';
import { ApiError } from '../errors';
import type { Settings } from '../settings';

/** Below the app's 15 s request timeout, so that the caller receives the 503. */
const SMTP_TIMEOUT_MS = 10_000;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Throws a 503 when the SMTP server does not accept the mail. */
  sendMail: (mail: Mail) => Promise<void>;
}

export const createSmtpMailer = (settings: Settings): Mailer => {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendMail: async (mail) => {
      try {
        await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
      } catch (error) {
        throw new ApiError(503, 'mail_unavailable', { cause: error });
      }
    },
  };
};
