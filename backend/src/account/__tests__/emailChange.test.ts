import { accountRoutes } from '@hourkin/domain/api/account';
import { authRoutes } from '@hourkin/domain/api/auth';
import { describe, expect, it } from 'vitest';
import { signInUser, signUpUser, startTestServer } from '../../__tests__/support/testServer';
import { createAuthHelpers, createEmail } from '../../auth/__tests__/support';

const server = await startTestServer();
const { requestCode, redeemCode, signInByCode } = createAuthHelpers(server);
const { requestEmailChange, confirmEmailChange } = accountRoutes;

const startEmailChange = async () => {
  const user = await signUpUser(server.url);
  const email = createEmail();
  await user.call(requestEmailChange, { body: { email, password: user.password } });
  return { user, body: { email, code: await server.mailbox.waitForCode(email) } };
};

describe('requesting an e-mail change', () => {
  it('keeps the old address until the code is entered', async () => {
    const { user } = await startEmailChange();
    expect((await user.call(authRoutes.getCurrentUser)).email).toBe(user.email);
  });

  it.each([undefined, 'wrong password'])('rejects password %s', async (password) => {
    const user = await signUpUser(server.url);
    await expect(
      user.call(requestEmailChange, { body: { email: createEmail(), password } }),
    ).rejects.toMatchObject({
      status: 400,
      fields: { password: expect.any(String) },
    });
  });

  it('accepts a code mailed to the current address instead of a password', async () => {
    const user = await signInByCode(createEmail());
    const body = { email: createEmail(), code: await requestCode(user.email) };
    expect((await user.send(requestEmailChange, { body })).status).toBe(202);
  });

  it('issues one code for calls with the same Idempotency-Key', async () => {
    const user = await signInByCode(createEmail());
    const body = { email: createEmail(), code: await requestCode(user.email) };
    const sendRequest = () =>
      user.call(requestEmailChange, { body }, { 'Idempotency-Key': 'change-1' });
    const listCodes = () => server.runSql('SELECT id FROM email_codes ORDER BY id');
    await sendRequest();
    await server.waitForJobs();
    const expectedCodes = await listCodes();

    await sendRequest();

    expect(await listCodes()).toEqual(expectedCodes);
  });

  it('leaves the Idempotency-Key of a rejected call unused', async () => {
    const user = await signUpUser(server.url);
    const email = createEmail();
    const sendRequest = (password) =>
      user.send(
        requestEmailChange,
        { body: { email, password } },
        { 'Idempotency-Key': 'change-1' },
      );
    await sendRequest('wrong password');

    await sendRequest(user.password);

    expect(await server.mailbox.waitForCode(email)).toMatch(/^\d{8}$/);
  });

  it("rejects another account's address", async () => {
    const [user, otherUser] = [await signUpUser(server.url), await signUpUser(server.url)];
    const body = { email: otherUser.email.toUpperCase(), password: user.password };
    await expect(user.call(requestEmailChange, { body })).rejects.toMatchObject({ status: 409 });
  });

  it('mails a code that cannot sign in', async () => {
    const { body } = await startEmailChange();
    await expect(redeemCode(body.email, body.code)).rejects.toMatchObject({ code: 'wrong_code' });
  });
});

describe('confirming an e-mail change', () => {
  it('moves the sign-in to the new address', async () => {
    const { user, body } = await startEmailChange();
    await user.call(confirmEmailChange, { body });
    const session = await signInUser(server.url, { email: body.email, password: user.password });
    expect(session.user).toMatchObject({ id: user.id, email_confirmed: true });
  });

  it('can be repeated after a lost response', async () => {
    const { user, body } = await startEmailChange();
    const expectedUser = await user.call(confirmEmailChange, { body });
    expect(await user.call(confirmEmailChange, { body })).toEqual(expectedUser);
  });

  it("rejects another user's code", async () => {
    const { body } = await startEmailChange();
    const otherUser = await signUpUser(server.url);
    await expect(otherUser.call(confirmEmailChange, { body })).rejects.toMatchObject({
      code: 'wrong_code',
    });
  });

  it('answers 409 if the address was registered in the meantime', async () => {
    const { user, body } = await startEmailChange();
    await signUpUser(server.url, { email: body.email });
    await expect(user.call(confirmEmailChange, { body })).rejects.toMatchObject({ status: 409 });
  });
});
