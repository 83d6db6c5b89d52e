// `npm run dev`: the API, a mailbox that prints each mail, and Expo for the web and for phones.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { startServer } from '@hourkin/backend/server';
import { loadSettings } from '@hourkin/backend/settings';
import { renderUnicodeCompact } from 'uqr';
import { spawnExpo } from '../scripts/expoCli';
import { ensureDatabase, getDatabaseUrl } from './database';
import { apiPort, apiUrl, getServerEnvironment, publicHost, webPort, webUrl } from './environment';
import { startMailbox } from './mailbox';
import { isRunning, probePort, waitForStartup } from './network';
import { SAMPLE_LOGINS, seedSampleCommunity } from './sample';

const exitWithMessage = (message: string): never => {
  console.error(message);
  process.exit(1);
};

const requireFreePort = (port: number, settingName: string): Promise<number> =>
  probePort(port).catch(() =>
    exitWithMessage(`Port ${port} is not available. Set ${settingName} to a free port.`),
  );

const startExpo = async (): Promise<ChildProcess> => {
  // Expo serves static files only from inside its project root, which is dev/ here.
  await cp('public', 'dev/.expo/public', { recursive: true });
  return spawnExpo(['start', 'dev', '--port', String(webPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_FOLDER: '.expo/public',
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  });
};

const printInstructions = (): void => {
  const phoneUrl = `exp://${publicHost}:${webPort}`;
  const logins = SAMPLE_LOGINS.map(
    ({ email, password, description }) => `  ${email.padEnd(22)}${password}   ${description}`,
  );
  console.log(`
${renderUnicodeCompact(phoneUrl)}

Hourkin is running.
  Web         ${webUrl}
  Phone       ${phoneUrl} in Expo Go on the same network, or scan the code
  API         ${apiUrl}/api/v1

Test logins
${logins.join('\n')}

Mail is printed here. Ctrl-C stops everything.
`);
};

const databaseUrl = getDatabaseUrl();
await ensureDatabase(databaseUrl).catch((error: Error) => exitWithMessage(error.message));
await requireFreePort(apiPort, 'PORT');
await requireFreePort(webPort, 'WEB_PORT');

console.log('Starting Hourkin. The first start also creates the sample community.');

// The sign-up mail of the sample members is not printed.
let hasStarted = false;
const mailbox = await startMailbox({
  onMail: (mail) => {
    if (hasStarted) console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}`);
  },
});
const server = await startServer(loadSettings(getServerEnvironment(databaseUrl, mailbox.url)));

// A signal during seeding takes effect after it, because a partial sample is never completed.
const stopRequested = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});
await seedSampleCommunity({ serverUrl: server.url, databaseUrl });

const expo = await startExpo();
// Expo's exit, whatever its cause, stops the API and the mailbox.
const expoExited = once(expo, 'exit');
void stopRequested.then(() => expo.kill());

await waitForStartup(expo, `${webUrl}/status`);
hasStarted = true;
if (isRunning(expo)) printInstructions();

await expoExited;
await server.stop();
await mailbox.stop();
process.exitCode = expo.exitCode ?? 0;
