import { authRoutes } from '@hourkin/domain/api/auth';
import { describe, expect, it } from 'vitest';
import { signInUser, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { createAuthHelpers, createEmail, getSessionStatus } from './support';

const server = await startTestServer({ TRUST_PROXY: '1' });
const { guest, signInByCode, signUpConfirmedUser, findTablesContaining } =
  createAuthHelpers(server);
const { changePassword, signIn } = authRoutes;
const NEW_PASSWORD = 'a different password';

const sendWrongPassword = (email, headers = {}) =>
  guest.send(signIn, { body: { email, password: 'wrong password' } }, headers);

const exhaustPasswordAttempts = async (email, headers = {}) => {
  for (let attempt = 0; attempt < 10; attempt += 1) await sendWrongPassword(email, headers);
};

describe('signing up', () => {
  it('compares the address trimmed and without case', async () => {
    const user = await signUpUser(server.url, { email: ' Name@Example.org ' });
    const session = await signInUser(server.url, {
      email: 'name@example.org',
      password: user.password,
    });
    expect(session.id).toBe(user.id);
  });

  it('creates one account when an address signs up five times at once', async () => {
    const body = { display_name: 'Sam', email: createEmail(), password: NEW_PASSWORD };
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => guest.send(authRoutes.signUp, { body })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  it.each([8, 128])('accepts a password of %i repeated letters', async (length) => {
    const { user } = await signUpUser(server.url, { password: 'a'.repeat(length) });
    expect(user.has_password).toBe(true);
  });

  it.each([
    ['password', 'a'.repeat(7), 'Use at least 8 characters.'],
    ['password', 'a'.repeat(129), 'Use at most 128 characters.'],
    ['display_name', '  ', 'Please fill this in.'],
    ['email', 'name@example', 'Enter an e-mail address, like name@example.org.'],
  ])('rejects an invalid %s (case %#)', async (field, value, message) => {
    await expect(signUpUser(server.url, { [field]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [field]: message },
    });
  });

  it('neither stores nor logs the password', async () => {
    const { password } = await signUpUser(server.url);
    expect(await findTablesContaining(password)).toEqual([]);
    expect(server.logLines.join()).not.toContain(password);
  });
});

describe('signing in', () => {
  it('reports a wrong password as a field error', async () => {
    const { email } = await signUpUser(server.url);
    await expect(signInUser(server.url, { email, password: 'wrong' })).rejects.toMatchObject({
      status: 400,
      fields: { password: 'That e-mail and password do not match.' },
    });
  });

  it('answers an unknown address like a wrong password', async () => {
    const { email } = await signUpUser(server.url);
    const expectedBody = await (await sendWrongPassword(email)).json();
    expect(await (await sendWrongPassword(createEmail())).json()).toEqual(expectedBody);
  });

  it('accepts composed and decomposed accents as the same password', async () => {
    const { id, email } = await signUpUser(server.url, { password: 'contrase\u00F1a' });
    expect((await signInUser(server.url, { email, password: 'contrasen\u0303a' })).id).toBe(id);
  });

  it('answers 429 after 10 wrong passwords', async () => {
    const { email } = await signUpUser(server.url);
    await exhaustPasswordAttempts(email);
    expect((await sendWrongPassword(email)).status).toBe(429);
  });

  it('admits the member while another IP address is rate limited', async () => {
    const { id, email, password } = await signUpUser(server.url);
    await exhaustPasswordAttempts(email, { 'X-Forwarded-For': '203.0.113.7' });
    expect((await signInUser(server.url, { email, password })).id).toBe(id);
  });

  it('admits a mailed code while passwords are rate limited', async () => {
    const { id, email } = await signUpConfirmedUser();
    await exhaustPasswordAttempts(email);
    expect((await signInByCode(email)).user.id).toBe(id);
  });
});

describe('changing the password', () => {
  const replacePassword = (user) =>
    user.call(changePassword, {
      body: { current_password: user.password, password: NEW_PASSWORD },
    });

  it('invalidates the old password', async () => {
    const user = await signUpUser(server.url);
    await replacePassword(user);
    await expect(signInUser(server.url, user)).rejects.toMatchObject({ status: 400 });
  });

  it('ends the other sessions only', async () => {
    const user = await signUpUser(server.url);
    const otherDevice = await signInUser(server.url, user);
    await replacePassword(user);
    expect([await getSessionStatus(user), await getSessionStatus(otherDevice)]).toEqual([200, 401]);
  });

  it.each([undefined, 'wrong password'])(
    'rejects current_password %s',
    async (current_password) => {
      const user = await signUpUser(server.url);
      await expect(
        user.call(changePassword, { body: { current_password, password: NEW_PASSWORD } }),
      ).rejects.toMatchObject({
        status: 400,
        fields: { current_password: expect.any(String) },
      });
    },
  );
});

describe('resetting a forgotten password', () => {
  const resetPassword = (session) =>
    session.call(changePassword, { body: { password: NEW_PASSWORD } });

  it('needs only a mailed code', async () => {
    const { id, email } = await signUpConfirmedUser();
    await resetPassword(await signInByCode(email));
    expect((await signInUser(server.url, { email, password: NEW_PASSWORD })).id).toBe(id);
  });

  it('allows one reset for each code', async () => {
    const session = await signInByCode(createEmail());
    await resetPassword(session);
    await expect(resetPassword(session)).rejects.toMatchObject({
      code: 'password_or_code_required',
    });
  });

  it('is rejected 15 minutes after the code was entered', async () => {
    const session = await signInByCode(createEmail());
    await server.runSql(
      "UPDATE sessions SET code_verified_at = code_verified_at - interval '15 minutes' WHERE user_id = $1",
      [session.user.id],
    );
    await expect(resetPassword(session)).rejects.toMatchObject({
      code: 'password_or_code_required',
    });
  });
});
