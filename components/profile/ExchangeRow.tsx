import type { LedgerEntry, PendingExchange } from '@hourkin/domain/api/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { formatShortDate } from '@/lib/format/dates';
import { formatSignedHoursNumber } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { getSubjectHref } from '@/lib/links';

interface ExchangeRowProps {
  exchange: LedgerEntry | PendingExchange;
  subtitle: ReactNode;
  amountColor: ColorName;
}

const ExchangeRow = ({ exchange, subtitle, amountColor }: ExchangeRowProps) => (
  <ListRow
    href={getSubjectHref(exchange.subject_type, exchange.subject_id)}
    leading={
      exchange.counterparty ? (
        <Avatar member={exchange.counterparty} />
      ) : (
        <IconBox icon="school-outline" tone="accent" />
      )
    }
    title={exchange.title}
    subtitle={subtitle}
    trailing={
      <Text variant="numberSmall" color={amountColor}>
        {formatSignedHoursNumber(exchange.minutes)}
      </Text>
    }
  />
);

export const PendingRow = ({ exchange }: { exchange: PendingExchange }) => {
  const { t } = useTranslation();
  const name = getFirstName(exchange.counterparty?.display_name ?? '');
  return (
    <ExchangeRow
      exchange={exchange}
      amountColor="accentText"
      subtitle={t(`profile.pending.row.${exchange.waiting_on}`, { name })}
    />
  );
};

export const LedgerRow = ({ entry }: { entry: LedgerEntry }) => {
  const { t } = useTranslation();
  const name = getFirstName(entry.counterparty?.display_name ?? '');
  const date = formatShortDate(entry.reason === 'correction' ? entry.created_at : entry.worked_on);
  return (
    <ExchangeRow
      exchange={entry}
      amountColor={entry.minutes > 0 ? 'success' : 'text'}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {t(`profile.ledger.reasons.${entry.reason}`, { name, date })}
          </Text>
          {entry.note ? (
            <Text variant="caption">{t('profile.ledger.note', { note: entry.note })}</Text>
          ) : null}
        </>
      }
    />
  );
};
