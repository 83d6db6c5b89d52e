import type { Achievement, Post } from '@hourkin/domain/api/posts';
import { formatRecentMonth } from '@/lib/format/dates';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { i18n } from '@/lib/i18n';

export const formatAchievementHeadline = ({ badge_code, is_own, member }: Achievement): string => {
  const headline = badge_code ?? (is_own ? 'helped' : 'thanks');
  return i18n.t(`feed.achievement.headlines.${headline}`, {
    name: getFirstName(member.display_name),
  });
};

export const formatAchievementDetail = (achievement: Achievement): string => {
  const { minutes, neighbour_count: count, first_worked_on } = achievement;
  if (achievement.is_revoked) return i18n.t('feed.achievement.revoked');

  const skill = i18n.t(`skills.${achievement.skill ?? 'other'}`);
  switch (achievement.badge_code) {
    case null:
    case 'first_help':
      return minutes > 0
        ? i18n.t('feed.achievement.exchange', { skill, hours: formatShortHoursWithUnit(minutes) })
        : skill;
    case 'first_class':
      return i18n.t('feed.achievement.attendees', { skill, count });
    case 'five_stars':
      return i18n.t('feed.achievement.reviews');
    default:
      return first_worked_on
        ? i18n.t('feed.achievement.neighbours', {
            count,
            month: formatRecentMonth(first_worked_on),
          })
        : '';
  }
};

/** One line that identifies `post`, also when it has no text. */
export const formatPostSummary = ({ achievement, body, event, author }: Post): string => {
  if (achievement) return formatAchievementHeadline(achievement);
  const [firstLine] = body.split('\n', 1);
  return firstLine || (event?.title ?? i18n.t('feed.post.label', { name: author.display_name }));
};
