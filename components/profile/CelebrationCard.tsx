import type { BadgeCode } from '@hourkin/domain/badges';
import type { BalanceChange } from '@hourkin/domain/balanceChange';
import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, ScrollView, StyleSheet } from 'react-native';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { InkCard } from '@/components/brand/InkCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useCountedMinutes } from '@/hooks/profile/useCountedMinutes';
import { useSpringValue } from '@/hooks/useSpringValue';
import { triggerHaptic } from '@/lib/device/haptics';
import {
  formatHoursWithUnit,
  formatSignedHoursNumber,
  formatSignedHoursWithUnit,
} from '@/lib/format/hours';
import { getBadgePostHref, getRequestPostHref } from '@/lib/links';

interface CelebrationCardProps {
  change: BalanceChange;
  onDone: () => void;
}

interface NewBadgeProps {
  code: BadgeCode;
}

const NewBadge = ({ code }: NewBadgeProps) => {
  const { t } = useTranslation();
  const scale = useSpringValue(1, 0);
  const rotate = scale.interpolate({ inputRange: [0, 1], outputRange: ['-180deg', '0deg'] });

  return (
    <Card variant="well">
      <Row gap="md" justify="center">
        <Animated.View style={{ transform: [{ scale }, { rotate }] }}>
          <BadgeDial code={code} progress={1} size={60} />
        </Animated.View>
        <Stack gap="none" style={styles.shrinkable}>
          <Text variant="label" color="accentText">
            {t('profile.celebration.newBadge')}
          </Text>
          <Text variant="headline">{t(`badges.${code}`)}</Text>
        </Stack>
      </Row>
    </Card>
  );
};

/** The composer, prepared with the last new badge or with the request that was credited. */
const getShareHref = (
  { kind, newBadges, exchange }: BalanceChange,
  userId: string,
): Href | null => {
  if (kind === 'corrected') return null;
  const badgeCode = newBadges.at(-1);
  if (badgeCode) return getBadgePostHref(badgeCode, userId);
  return exchange?.subject_type === 'request'
    ? getRequestPostHref(exchange.subject_id)
    : '/posts/new';
};

export const CelebrationCard = ({ change, onDone }: CelebrationCardProps) => {
  const { kind, previousMinutes, currentMinutes, newBadges, exchange } = change;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const user = useCurrentUser();
  const opacity = useSpringValue(1, 0);
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.85, 1] });
  const countedMinutes = useCountedMinutes(previousMinutes, currentMinutes);
  const title = t(`profile.celebration.titles.${kind}`, {
    hours: formatHoursWithUnit(Math.abs(currentMinutes - previousMinutes)),
  });

  useEffect(() => {
    triggerHaptic(kind === 'corrected' ? 'tap' : 'success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [kind, title]);

  const shareHref = getShareHref(change, user.id);
  const openComposer = (href: Href) => {
    onDone();
    // A push keeps the current screen, and any form on it, mounted underneath.
    router.push(href);
  };

  return (
    <Animated.View
      role="region"
      aria-label={t('profile.celebration.label')}
      style={[
        styles.frame,
        { opacity, transform: [{ scale }], boxShadow: `0 16px 48px ${colors.scrim}` },
      ]}
    >
      <InkCard style={[styles.card, { borderColor: colors.gold }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          <Stack gap="xs" style={styles.heading}>
            <Text variant="sheetTitle" align="center" headingLevel={2}>
              {title}
            </Text>
            {exchange && (
              <Text variant="secondaryStrong" align="center" numberOfLines={2}>
                {exchange.title}
              </Text>
            )}
            <Text variant="secondary" color="muted" align="center">
              {t(`profile.celebration.messages.${kind}`)}
            </Text>
          </Stack>
          <Stack
            accessible
            role="img"
            aria-label={t('profile.celebration.balanceLabel', {
              hours: formatSignedHoursWithUnit(currentMinutes),
            })}
          >
            <Stack aria-hidden gap="none" align="center">
              <Text variant="label" color="accentText">
                {t('profile.celebration.balance')}
              </Text>
              <HoursFigure variant="hero" value={formatSignedHoursNumber(countedMinutes)} />
            </Stack>
          </Stack>
          {newBadges.map((code) => (
            <NewBadge key={code} code={code} />
          ))}
          {shareHref && (
            <Button
              variant="secondary"
              icon="megaphone-outline"
              label={t('profile.badges.share')}
              onPress={() => openComposer(shareHref)}
            />
          )}
        </ScrollView>
        <Button label={t('profile.celebration.done')} onPress={onDone} />
      </InkCard>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  frame: { flexShrink: 1, borderRadius: radii.sheet },
  card: { flexShrink: 1, padding: spacing.xl, borderRadius: radii.sheet },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  heading: { paddingBottom: spacing.sm },
  shrinkable: { flexShrink: 1 },
});
