import type { Offer } from '@hourkin/domain/api/offers';
import type { ClassViewer } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { ProgressSteps } from '@/components/ui/ProgressSteps';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/colors';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { listClassSteps } from './classSteps';

interface OfferStatusProps {
  offer: Offer;
  viewer: ClassViewer;
}

const NOTE_TONES = {
  cancelled: 'neutral',
  held: 'neutral',
  full: 'accent',
  started: 'accent',
  joined: 'success',
  teaching: 'brand',
  nobodyJoined: 'neutral',
  unticked: 'neutral',
  missed: 'neutral',
} satisfies Record<string, Tone>;

const getNoteName = (offer: Offer, viewer: ClassViewer): keyof typeof NOTE_TONES | null => {
  const { status } = offer;
  if (status === 'cancelled') return 'cancelled';
  if (viewer.role === 'member') {
    if (status !== 'open') return status;
    return viewer.hasClassStarted ? 'started' : null;
  }
  if (status === 'held') {
    if (viewer.role === 'teacher' || viewer.isAttendee) return null;
    return offer.settled_at ? 'missed' : 'unticked';
  }
  if (!viewer.hasClassStarted) return viewer.role === 'teacher' ? 'teaching' : 'joined';
  return offer.participants.length === 0 ? 'nobodyJoined' : null;
};

/** Where the class stands for the user: a note, or the steps to its credit once it has started. */
export const OfferStatus = ({ offer, viewer }: OfferStatusProps) => {
  const { t } = useTranslation();
  const noteName = getNoteName(offer, viewer);

  if (noteName) {
    return (
      <Callout
        tone={NOTE_TONES[noteName]}
        title={t(`offers.notes.${noteName}.title`)}
        message={t(`offers.notes.${noteName}.message`, {
          name: getFirstName(offer.teacher.display_name),
          hours: formatShortHoursWithUnit(offer.minutes),
        })}
      />
    );
  }
  if (viewer.role === 'member') return null;
  return (
    <Tile label={t('offers.steps.label')}>
      <ProgressSteps steps={listClassSteps(offer, viewer)} />
    </Tile>
  );
};
