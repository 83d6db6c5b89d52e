import { accountRoutes } from '@hourkin/domain/api/account';
import { requestRoutes } from '@hourkin/domain/api/requests';
import { describe, expect, it } from 'vitest';
import { createCompletedRequest } from '../../../../dev/exchanges';
import { startTestServer } from '../../__tests__/support/testServer';
import { createMemberWithHistory, PERSONAL_TEXTS } from './support';

const server = await startTestServer();
const { community, member, priya, walter } = await createMemberWithHistory(server.url);

const downloadExport = async (user) => (await user.send(accountRoutes.exportAccount)).text();

const exportText = await downloadExport(member);
const exportData = JSON.parse(exportText);

describe('a data export', () => {
  it.each(Object.entries(PERSONAL_TEXTS))('contains the %s', (_key, text) => {
    expect(exportText).toContain(text);
  });

  it('has a list for every table that refers to a user and holds their data', async () => {
    const tables = await server.runSql(`
      SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
      WHERE confrelid IN ('users'::regclass, 'memberships'::regclass) ORDER BY 1`);
    const omittedTables = tables.map(({ name }) => name).filter((name) => !(name in exportData));
    // is_chair and is_owner cover the first two. Idempotency keys are random values.
    expect(omittedTables).toEqual(['committees', 'communities', 'idempotency_keys']);
  });

  it('has the balance and the ledger entries behind it', () => {
    expect(exportData).toMatchObject({
      memberships: [{ community_name: 'Riverside Helpers', balance_minutes: -120 }],
      ledger_entries: [{ minutes: -180 }, { minutes: 60 }],
    });
  });

  it('links to each uploaded file', async () => {
    const responses = await Promise.all(exportData.uploads.map(({ url }) => fetch(url)));
    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  it('contains no password hash or token hash', () => {
    expect(exportText).not.toMatch(/argon2|_hash/);
  });

  it("omits the private details of another member's request", async () => {
    expect(await downloadExport(priya)).not.toContain(PERSONAL_TEXTS.privateDetails);
  });

  it('omits a report about the user', async () => {
    expect(await downloadExport(walter)).not.toContain(PERSONAL_TEXTS.reportNote);
  });

  it('omits a review of the user until both reviews exist', async () => {
    const { id } = await createCompletedRequest({
      communityId: community.id,
      requester: walter,
      volunteer: priya,
    });
    const body = { stars: 2, comment: 'Kept me waiting' };
    await priya.call(requestRoutes.reviewRequest, { params: { id }, body });
    expect(await downloadExport(walter)).not.toContain(body.comment);
  });
});
