import type { Committee } from '@hourkin/domain/api/committees';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

interface CommitteeCardProps {
  committee: Committee;
}

export const CommitteeCard = ({ committee }: CommitteeCardProps) => {
  const { t } = useTranslation();
  const { chair, member_count: memberCount, upcoming_event_count: eventCount } = committee;

  return (
    <Card href={`/committees/${committee.id}`}>
      <Row gap="md">
        <IconBox icon="people-outline" size={48} />
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong">{committee.name}</Text>
          <Text variant="secondary" color="muted">
            {chair
              ? t('committees.chairedBy', { name: chair.display_name })
              : t('committees.noChair')}
          </Text>
        </Stack>
        <Chevron />
      </Row>
      <Row justify="space-between" isWrapping>
        <Row>
          {memberCount > 0 && <AvatarStack members={committee.first_members} />}
          <Text variant="caption" color="muted">
            {committee.is_member
              ? t('committees.youAndOthers', { count: memberCount - 1 })
              : t('committees.memberCount', { count: memberCount })}
          </Text>
        </Row>
        {eventCount > 0 && (
          <Tag label={t('committees.eventCount', { count: eventCount })} tone="accent" />
        )}
      </Row>
    </Card>
  );
};
