import type { MemberProfile } from '@hourkin/domain/api/members';
import { getNextSkillLevel, type SkillLevel } from '@hourkin/domain/skills';
import { useTranslation } from 'react-i18next';
import { TileFallback } from '@/components/navigation/TileFallback';
import { IconBox } from '@/components/ui/IconBox';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/colors';
import { SKILL_ICONS } from '@/constants/icons';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useMemberProfile } from '@/hooks/members/useMembers';
import { formatHoursWithUnit } from '@/lib/format/hours';

interface SkillRowProps {
  earned: MemberProfile['skills'][number];
  hasProgress: boolean;
}

const LEVEL_TONES: Record<SkillLevel, Tone> = {
  beginner: 'neutral',
  practised: 'brand',
  skilled: 'success',
  mentor: 'accent',
};

const SkillRow = ({ earned: { skill, minutes, level }, hasProgress }: SkillRowProps) => {
  const { t } = useTranslation();
  const next = hasProgress ? getNextSkillLevel(minutes) : null;
  const name = t(`skills.${skill}`);
  const hours = formatHoursWithUnit(minutes);

  return (
    <Row gap="md">
      <IconBox icon={SKILL_ICONS[skill]} />
      <Stack gap={next ? 'xs' : 'none'} flex={1}>
        <Row justify="space-between" isWrapping>
          <Text>{name}</Text>
          <Tag label={t(`skillLevels.${level}`)} tone={LEVEL_TONES[level]} />
        </Row>
        {next && (
          <ProgressBar
            progress={next.progress}
            label={t('profile.skills.progressLabel', { skill: name })}
          />
        )}
        <Text variant="caption" color="muted">
          {next
            ? t('profile.skills.toNext', {
                hours,
                remaining: formatHoursWithUnit(next.remainingMinutes),
                level: t(`skillLevels.${next.level}`),
              })
            : t('profile.skills.given', { hours })}
        </Text>
      </Stack>
    </Row>
  );
};

/** A member's skill levels. Only their own view shows the way to the next level. */
export const SkillsTile = ({ userId }: { userId: string }) => {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === userId;
  const query = useMemberProfile(userId);
  const label = t('profile.skills.title');
  if (!query.data) return <TileFallback label={label} query={query} />;
  const { skills } = query.data;
  if (skills.length === 0 && !isOwn) return null;

  return (
    <Tile label={label}>
      <Stack gap="lg">
        {skills.map((earned) => (
          <SkillRow key={earned.skill} earned={earned} hasProgress={isOwn} />
        ))}
        {skills.length === 0 && (
          <Text variant="secondary" color="muted">
            {t('profile.skills.empty')}
          </Text>
        )}
      </Stack>
    </Tile>
  );
};
