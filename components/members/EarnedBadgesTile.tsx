import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { getBadgePostHref } from '@/lib/links';

interface EarnedBadgesTileProps {
  member: MemberProfile;
}

export const EarnedBadgesTile = ({ member }: EarnedBadgesTileProps) => {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === member.id;
  const isAdmin = useCurrentCommunity().role === 'admin';
  const canCelebrate = (isOwn || isAdmin) && member.status === 'active';
  if (member.badges.length === 0) return null;

  return (
    <Tile label={t('profile.badges.title')}>
      <Row align="flex-start" isWrapping>
        {member.badges.map(({ code }) => (
          <Stack key={code} gap="sm" align="center" style={styles.badge}>
            <BadgeDial code={code} progress={1} size={64} />
            <Text variant="secondaryStrong">{t(`badges.${code}`)}</Text>
            {canCelebrate && (
              <Button
                variant="secondary"
                isCompact
                label={t('profile.badges.celebrate')}
                aria-label={t('profile.badges.celebrateLabel', { badge: t(`badges.${code}`) })}
                href={getBadgePostHref(code, member.id)}
              />
            )}
          </Stack>
        ))}
      </Row>
    </Tile>
  );
};

const styles = StyleSheet.create({
  badge: { flexGrow: 1, minWidth: 96, paddingTop: spacing.xs },
});
