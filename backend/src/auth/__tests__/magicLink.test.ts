import { authRoutes } from '@hourkin/domain/api/auth';
import { describe, expect, it } from 'vitest';
import { signInUser, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { createAuthHelpers, createEmail, getSessionStatus, getWrongCode } from './support';

const server = await startTestServer({ TRUST_PROXY: '1' });
const { guest, requestCode, redeemCode, signInByCode, signUpConfirmedUser, findTablesContaining } =
  createAuthHelpers(server);
const WRONG_CODE_ERROR = { status: 400, code: 'wrong_code' };

const sendMagicLink = (body, headers = {}) =>
  guest.send(authRoutes.signInByMagicLink, { body }, headers);

const issueCode = async () => {
  const email = createEmail();
  return { email, code: await requestCode(email) };
};

describe('requesting a code', () => {
  it('answers an empty 202 whether or not the address has an account', async () => {
    for (const email of [(await signUpUser(server.url)).email, createEmail()]) {
      const response = await sendMagicLink({ email });
      expect([response.status, await response.text()]).toEqual([202, '']);
    }
  });

  it('mails an 8-digit code and a link that holds the same code', async () => {
    await sendMagicLink({ email: 'ana+hours@example.org' });
    const { text } = await server.mailbox.waitForMail('ana+hours@example.org');
    const [code] = /^\d{8}$/m.exec(text);
    expect(text).toContain(
      `http://127.0.0.1/magic-link?email=ana%2Bhours%40example.org&code=${code}\n`,
    );
  });

  it('omits the link from a verification mail', async () => {
    const email = createEmail();
    await sendMagicLink({ email, intent: 'verify' });
    expect((await server.mailbox.waitForMail(email)).text).not.toContain('http');
  });

  it('stores neither the code nor the address', async () => {
    const { email, code } = await issueCode();
    expect([...(await findTablesContaining(code)), ...(await findTablesContaining(email))]).toEqual(
      [],
    );
  });

  it('answers 429 to the sixth request for one address', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => sendMagicLink({ email })));
    expect((await sendMagicLink({ email })).status).toBe(429);
  });

  it('keeps an earlier code valid', async () => {
    const { email, code } = await issueCode();
    await requestCode(email);
    expect((await redeemCode(email, code)).user.email).toBe(email);
  });
});

describe('redeeming a code', () => {
  const sendWrongCodes = ({ email, code }, attemptCount) =>
    Promise.all(
      Array.from({ length: attemptCount }, () =>
        sendMagicLink({ email, code: getWrongCode(code) }),
      ),
    );

  const ageCodes = (minutes) =>
    server.runSql('UPDATE email_codes SET expires_at = expires_at - make_interval(mins => $1)', [
      minutes,
    ]);

  it('creates a confirmed account without a name for a new address', async () => {
    expect(await signInByCode(createEmail())).toMatchObject({
      user: { display_name: '', email_confirmed: true, has_password: false },
      credentials_revoked: false,
    });
  });

  it('ignores spaces and hyphens', async () => {
    const { email, code } = await issueCode();
    expect((await redeemCode(email, ` ${code.slice(0, 4)} - ${code.slice(4)}`)).user.email).toBe(
      email,
    );
  });

  it('succeeds once among concurrent attempts', async () => {
    const body = await issueCode();
    const responses = await Promise.all(Array.from({ length: 4 }, () => sendMagicLink(body)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  it("rejects another address's code", async () => {
    const { code } = await issueCode();
    await expect(redeemCode(createEmail(), code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('accepts the fifth attempt', async () => {
    const { email, code } = await issueCode();
    await sendWrongCodes({ email, code }, 4);
    expect((await redeemCode(email, code)).user.email).toBe(email);
  });

  it('rejects the sixth attempt', async () => {
    const { email, code } = await issueCode();
    await sendWrongCodes({ email, code }, 5);
    await expect(redeemCode(email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('answers a code that is %i minutes old with %i', async (minutes, expectedStatus) => {
    const body = await issueCode();
    await ageCodes(minutes);
    expect((await sendMagicLink(body)).status).toBe(expectedStatus);
  });
});

describe('another IP address that is rate limited', () => {
  it.each([
    ['requesting codes', {}],
    ['guessing codes', { code: '00000000' }],
  ])('by %s does not lock the member out', async (_description, fields) => {
    const email = createEmail();
    const responses = await Promise.all(
      Array.from({ length: 16 }, () =>
        sendMagicLink({ email, ...fields }, { 'X-Forwarded-For': '203.0.113.7' }),
      ),
    );
    expect(responses.map((response) => response.status)).toContain(429);
    expect((await signInByCode(email)).user.email).toBe(email);
  });
});

describe('proving an unconfirmed address', () => {
  const signUpAndConfirm = async (getClient) => {
    const user = await signUpUser(server.url);
    const code = await server.mailbox.waitForCode(user.email);
    return { user, result: await redeemCode(user.email, code, await getClient(user)) };
  };

  it("keeps the password and session when sent with the account's token", async () => {
    const { user, result } = await signUpAndConfirm((owner) => owner);
    expect(result).toMatchObject({
      token: user.token,
      user: { email_confirmed: true, has_password: true },
      credentials_revoked: false,
    });
  });

  it.each([
    ['no token', () => guest],
    ["another account's token", () => signUpUser(server.url)],
  ])('ends the password and sessions when sent with %s', async (_description, getClient) => {
    const { user, result } = await signUpAndConfirm(getClient);
    expect(result.credentials_revoked).toBe(true);
    expect(await getSessionStatus(user)).toBe(401);
    await expect(signInUser(server.url, user)).rejects.toMatchObject({ status: 400 });
  });

  it('revokes nothing on a later sign-in', async () => {
    const user = await signUpConfirmedUser();
    expect((await signInByCode(user.email)).credentials_revoked).toBe(false);
    expect(await getSessionStatus(user)).toBe(200);
  });
});
