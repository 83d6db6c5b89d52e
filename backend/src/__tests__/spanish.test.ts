import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { impactRoutes } from '@hourkin/domain/api/impact';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { expect, test } from 'vitest';
import { completeExchange } from '../../../dev/exchanges';
import { capturePdfText } from '../pdf/__tests__/support';
import { createApiClient, createTestCommunity, startTestServer } from './support/testServer';

const SPANISH_HEADERS = { 'Accept-Language': 'es-ES,en;q=0.8' };

const server = await startTestServer();
const { params, admin, walter, priya } = await createTestCommunity(server.url);
await completeExchange({
  communityId: params.id,
  requester: walter,
  volunteer: priya,
  minutes: 150,
});

test('an error and its field messages are in Spanish', async () => {
  const body = { name: 'ab' };
  const response = await admin.send(communityRoutes.createCommunity, { body }, SPANISH_HEADERS);
  expect((await response.json()).error).toMatchObject({
    message: expect.stringContaining('no pudimos aceptar'),
    fields: { name: 'Usa al menos 3 caracteres.' },
  });
});

test('the mail that a job sends is in the language of the sign-up', async () => {
  const body = { display_name: 'Lucía', email: 'lucia@example.org', password: 'tres palabras más' };
  await createApiClient(server.url).call(authRoutes.signUp, { body }, SPANISH_HEADERS);
  expect(await server.mailbox.waitForMail(body.email)).toMatchObject({
    subject: 'Confirma tu correo en Hourkin',
    text: expect.stringContaining('El código sirve una sola vez'),
  });
});

test.each([
  ['es-ES', '2,50'],
  ['es-MX', '2.50'],
])('the statement for %s is in Spanish and shows %s hours', async (locale, hours) => {
  const texts = await capturePdfText(() =>
    priya.send(walletRoutes.downloadStatement, { params }, { 'Accept-Language': locale }),
  );
  expect(texts.join('\n')).toContain(`constan ${hours} horas dadas por Priya Nair`);
});

test('a Spanish CSV translates its text and keeps the decimal point', async () => {
  const response = await admin.send(impactRoutes.downloadLedgerCsv, { params }, SPANISH_HEADERS);
  const text = await response.text();
  expect(text).toMatch(/^Fecha,Miembro,Título,/);
  expect(text).toContain('Jardinería,Ayuda recibida,-2.5,-150,');
});
