import { defineSqlMigration } from './sqlMigration';

export const donationCurrencyMigration = defineSqlMigration(
  'DonationCurrency1799000000015',
  `
  -- All donations to one event have the same currency: the community's, at the first of them.
  ALTER TABLE donations ADD currency char(3);
  UPDATE donations SET currency = (SELECT currency FROM communities WHERE id = community_id);
  ALTER TABLE donations ALTER currency SET NOT NULL;
  `,
);
