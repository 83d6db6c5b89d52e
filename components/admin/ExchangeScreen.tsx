import { adminRoutes, type Exchange } from '@hourkin/domain/api/admin';
import { listCorrectableReceivers } from '@hourkin/domain/corrections';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useQuery } from '@/hooks/useQuery';
import { formatDate, formatShortDate } from '@/lib/format/dates';
import {
  formatHoursNumber,
  formatHoursWithUnit,
  formatSignedHoursNumber,
} from '@/lib/format/hours';
import { CorrectionSheet } from './CorrectionSheet';
import { PersonRow } from './PersonRow';

interface ExchangeScreenProps {
  exchangeId: string;
}

const ExchangeDetails = ({ exchange }: { exchange: Exchange }) => {
  const { t } = useTranslation();
  const { skill, giver, receivers, corrections } = exchange;

  return (
    <>
      <Row isWrapping>
        <Chip icon={SKILL_ICONS[skill]} label={t(`skills.${skill}`)} />
        <Chip icon="calendar-outline" label={formatDate(exchange.worked_on)} />
      </Row>
      <Tile label={t('admin.exchange.credited')}>
        <HoursFigure variant="heroSmall" value={formatHoursNumber(exchange.minutes)} />
      </Tile>
      <RowGroup label={t('admin.groups.people')}>
        <PersonRow
          member={giver}
          subtitle={t('admin.exchange.earned', { hours: formatHoursWithUnit(exchange.minutes) })}
        />
        {receivers.map(({ member, minutes }) => (
          <PersonRow
            key={member.id}
            member={member}
            subtitle={t('admin.exchange.paid', { hours: formatHoursWithUnit(minutes) })}
          />
        ))}
      </RowGroup>
      {corrections.length > 0 && (
        <RowGroup label={t('admin.exchange.corrections')}>
          {corrections.map(({ id, note, admin, minutes, created_at }) => (
            <ListRow
              key={id}
              title={note}
              subtitle={t('admin.exchange.correctedBy', {
                name: admin.display_name,
                date: formatShortDate(created_at),
              })}
              trailing={<Text variant="numberSmall">{formatSignedHoursNumber(minutes)}</Text>}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export const ExchangeScreen = ({ exchangeId }: ExchangeScreenProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { id } = useCurrentCommunity();
  const { openSheet, getSheetProps } = useActiveSheet<'correction'>();
  const query = useQuery(adminRoutes.getExchange, { params: { id, exchange_id: exchangeId } });
  const { data } = query;
  const canCorrect = data !== undefined && listCorrectableReceivers(data, user.id).length > 0;

  return (
    <Screen
      kind="detail"
      title={data ? (data.title ?? t('admin.privateRequest')) : t('admin.exchange.title')}
      eyebrow={data && t(`admin.exchange.types.${data.subject_type}`)}
      fallbackHref="/admin"
      footer={
        canCorrect && (
          <Button label={t('admin.correction.title')} onPress={() => openSheet('correction')} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(exchange) => (
          <>
            <ExchangeDetails exchange={exchange} />
            {!canCorrect && exchange.minutes > 0 && (
              <Callout tone="neutral" message={t('admin.correction.ownPayment')} />
            )}
            <CorrectionSheet {...getSheetProps('correction')} exchange={exchange} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
