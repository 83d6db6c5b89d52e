import type { Committee } from '@hourkin/domain/api/committees';
import { useTranslation } from 'react-i18next';
import { InkCard } from '@/components/brand/InkCard';
import { Avatar } from '@/components/ui/Avatar';
import { IconBox } from '@/components/ui/IconBox';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';

interface CommitteeOverviewProps {
  committee: Committee;
}

const AVATAR_SIZE = 52;

export const CommitteeOverview = ({ committee }: CommitteeOverviewProps) => {
  const { t } = useTranslation();
  const { chair } = committee;

  return (
    <InkCard>
      <Row gap="md">
        {chair ? (
          <Avatar member={chair} size={AVATAR_SIZE} />
        ) : (
          <IconBox icon="ribbon-outline" size={AVATAR_SIZE} />
        )}
        <Stack gap="xs" flex={1}>
          <TileLabel label={t('committees.chair')} />
          <Text variant="headline">{chair?.display_name ?? t('committees.noChair')}</Text>
        </Stack>
      </Row>
      <Row gap="md" isWrapping>
        <IconLabel
          icon="people-outline"
          label={t('committees.memberCount', { count: committee.member_count })}
        />
        <IconLabel
          icon="calendar-outline"
          label={t('committees.eventCount', { count: committee.upcoming_event_count })}
        />
      </Row>
    </InkCard>
  );
};
