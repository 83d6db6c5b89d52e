import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { createSmtpMailer } from '../../backend/src/mail/mailer';
import { startMailbox } from '../mailbox';

it('keeps receiving after a sender resets its connection during a mail', async () => {
  const mailbox = await startMailbox();
  const socket = connect(Number(new URL(mailbox.url).port), '127.0.0.1');
  await once(socket, 'data');
  for (const command of ['HELO localhost', 'MAIL FROM:<hourkin@example.org>']) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  socket.resetAndDestroy();

  const mailer = createSmtpMailer({ SMTP_URL: mailbox.url, MAIL_FROM: 'hourkin@example.org' });
  await mailer.sendMail({ to: 'ana@example.org', subject: 'Hello', text: 'Hello' });

  expect(await mailbox.waitForMail('ana@example.org')).toMatchObject({ subject: 'Hello' });
  await mailbox.stop();
});
