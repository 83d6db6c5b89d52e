import { RSVP_ANSWERS, type CommunityEvent } from '@hourkin/domain/api/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useRsvp } from '@/hooks/events/useRsvp';
import { RSVP_ICONS } from './eventIcons';

interface RsvpButtonProps extends Pick<ButtonProps, 'style'> {
  event: CommunityEvent;
  hasIcon?: boolean;
}

/** Shows the member's answer on a card, and opens a menu to change it. */
export const RsvpButton = ({ event, hasIcon = false, style }: RsvpButtonProps) => {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { pendingAnswer, sendAnswer } = useRsvp(event.id);
  const shownAnswer = pendingAnswer ?? event.my_answer;
  const label = shownAnswer ? t(`events.rsvp.answers.${shownAnswer}`) : t('events.rsvp.open');

  return (
    <>
      <Button
        isCompact
        label={label}
        aria-label={t('events.rsvp.buttonLabel', { answer: label, title: event.title })}
        variant={shownAnswer === 'yes' || shownAnswer === null ? 'primary' : 'secondary'}
        icon={hasIcon && shownAnswer ? RSVP_ICONS[shownAnswer] : undefined}
        isLoading={pendingAnswer !== null}
        onPress={() => setIsMenuOpen(true)}
        style={style}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('events.rsvp.question')}
        items={RSVP_ANSWERS.map((answer) => ({
          icon: RSVP_ICONS[answer],
          label: t(`events.rsvp.choices.${answer}`),
          onPress: () => sendAnswer(answer),
        }))}
      />
    </>
  );
};
