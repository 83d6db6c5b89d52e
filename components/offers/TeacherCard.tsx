import type { Offer } from '@hourkin/domain/api/offers';
import type { ClassViewer } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { RatingCaption } from '@/components/members/RatingCaption';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatSkillLevel } from '@/lib/format/skills';

interface TeacherCardProps {
  offer: Offer;
  viewer: ClassViewer;
}

/** Links to the teacher's profile and, for those in the class, to its thread. */
export const TeacherCard = ({ offer, viewer }: TeacherCardProps) => {
  const { t } = useTranslation();
  const { teacher, teacher_rating: rating, unread_message_count: count } = offer;
  const level = formatSkillLevel(offer.teacher_level, offer.skill);

  return (
    <RowGroup>
      {viewer.role !== 'teacher' && (
        <ListRow
          href={`/members/${teacher.id}`}
          leading={<Avatar member={teacher} size={44} />}
          title={t('offers.detail.taughtBy', { name: teacher.display_name })}
          isTitleStrong
          subtitle={<RatingCaption rating={rating} description={level} />}
          trailing={<Chevron />}
        />
      )}
      {viewer.role !== 'member' && (
        <ListRow
          href={`/offers/${offer.id}/messages`}
          leading={<IconBox icon="chatbubbles-outline" size={44} />}
          title={t('offers.thread.title')}
          isTitleStrong
          subtitle={count > 0 ? t('offers.thread.unread', { count }) : t('offers.thread.audience')}
          trailing={count > 0 ? <CountBadge count={count} /> : <Chevron />}
        />
      )}
    </RowGroup>
  );
};
