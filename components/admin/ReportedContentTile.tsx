import type { Report } from '@hourkin/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { StarRating } from '@/components/form/StarRating';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { PersonRow } from './PersonRow';

interface ReportedContentTileProps {
  report: Report;
}

export const ReportedContentTile = ({ report }: ReportedContentTileProps) => {
  const { t } = useTranslation();
  const { subject_type, reported_member, content } = report;
  const { title, stars, text, is_hidden, request_status } = content ?? {};

  return (
    <Tile
      label={t(`admin.report.subjects.${subject_type}`)}
      trailing={
        <>
          {!content && <Tag tone="neutral" label={t('admin.report.deleted')} />}
          {is_hidden && <Tag tone="neutral" label={t('admin.report.hidden')} />}
          {request_status === 'cancelled' && (
            <Tag tone="neutral" label={t('admin.report.cancelled')} />
          )}
          {subject_type === 'review' && !text && (
            <Tag tone="neutral" label={t('admin.report.noComment')} />
          )}
        </>
      }
    >
      <PersonRow member={reported_member} subtitle={t('admin.report.manageMember')} />
      {title || stars || text ? (
        <Card variant="well">
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          {stars ? <StarRating stars={stars} /> : null}
          {text ? <Text>{text}</Text> : null}
        </Card>
      ) : null}
    </Tile>
  );
};
