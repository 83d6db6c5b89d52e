import { RSVP_ANSWERS, type CommunityEvent } from '@hourkin/domain/api/events';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRsvp } from '@/hooks/events/useRsvp';
import { triggerHaptic } from '@/lib/device/haptics';
import { RSVP_ICONS } from './eventIcons';

interface RsvpChoicesProps {
  event: CommunityEvent;
}

export const RsvpChoices = ({ event }: RsvpChoicesProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pendingAnswer, sendAnswer } = useRsvp(event.id);

  return (
    <>
      <View style={[styles.heading, { borderColor: colors.line }]}>
        <TileLabel label={t('events.rsvp.question')} />
      </View>
      <Row role="radiogroup" aria-label={t('events.rsvp.question')} isWrapping>
        {RSVP_ANSWERS.map((answer) => {
          const isChecked = answer === event.my_answer;
          const color = isChecked ? 'onBrand' : 'brand';
          return (
            <Touchable
              key={answer}
              role="radio"
              aria-checked={isChecked}
              aria-busy={answer === pendingAnswer}
              onPress={() => {
                triggerHaptic('selection');
                void sendAnswer(answer);
              }}
              style={[
                styles.choice,
                { backgroundColor: isChecked ? colors.brand : colors.brandSoft },
              ]}
            >
              {answer === pendingAnswer ? (
                <ActivityIndicator color={colors[color]} aria-hidden />
              ) : (
                <Icon name={RSVP_ICONS[answer]} size={20} color={color} />
              )}
              <Text variant="bodyStrong" color={color}>
                {t(`events.rsvp.choices.${answer}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  // The border lies on the footer's top edge, where the scrolling content ends.
  heading: { marginTop: -spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '29%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
});
