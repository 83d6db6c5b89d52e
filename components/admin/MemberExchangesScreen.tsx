import { adminRoutes, type Exchange } from '@hourkin/domain/api/admin';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useMemberProfile } from '@/hooks/members/useMembers';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatShortDate } from '@/lib/format/dates';
import { formatSignedHoursNumber } from '@/lib/format/hours';

interface MemberExchangesScreenProps {
  userId: string;
}

interface MemberExchangeRowProps extends MemberExchangesScreenProps {
  exchange: Exchange;
}

/** Shows the exchange from the side of `userId`. */
const MemberExchangeRow = ({ exchange, userId }: MemberExchangeRowProps) => {
  const { t } = useTranslation();
  const { subject_type, giver, receivers } = exchange;
  const ownPayment = receivers.find(({ member }) => member.id === userId);
  const minutes = ownPayment ? -ownPayment.minutes : exchange.minutes;
  const counterparty = ownPayment ? giver : receivers[0]?.member;

  return (
    <ListRow
      href={`/admin/exchanges/${exchange.id}`}
      leading={<IconBox icon={SKILL_ICONS[exchange.skill]} />}
      title={exchange.title ?? t('admin.privateRequest')}
      subtitle={t(`admin.exchanges.row.${subject_type}.${ownPayment ? 'received' : 'given'}`, {
        name: counterparty?.display_name ?? '',
        date: formatShortDate(exchange.worked_on),
      })}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="numberSmall" color={minutes > 0 ? 'success' : 'text'}>
            {formatSignedHoursNumber(minutes)}
          </Text>
          {exchange.corrections.length > 0 && (
            <Text variant="caption" color="accentText">
              {t('admin.exchanges.corrected')}
            </Text>
          )}
        </Stack>
      }
    />
  );
};

export const MemberExchangesScreen = ({ userId }: MemberExchangesScreenProps) => {
  const { t } = useTranslation();
  const { id } = useCurrentCommunity();
  const { data: member } = useMemberProfile(userId);
  const query = usePagedQuery(adminRoutes.listMemberExchanges, { params: { id, user_id: userId } });

  return (
    <ListScreen
      kind="detail"
      title={t('admin.exchanges.title')}
      eyebrow={member?.display_name}
      fallbackHref={`/admin/members/${userId}`}
      query={query}
      separator="divider"
      renderItem={({ item }) => <MemberExchangeRow exchange={item} userId={userId} />}
      empty={{
        icon: 'swap-horizontal-outline',
        title: t('admin.exchanges.emptyTitle'),
        message: t('admin.exchanges.emptyMessage'),
      }}
    />
  );
};
