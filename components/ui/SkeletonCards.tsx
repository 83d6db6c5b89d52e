import { useTranslation } from 'react-i18next';
import { radii } from '@/constants/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

interface SkeletonCardsProps {
  count?: number;
}

/** The default loading state of a list or a resource. */
export const SkeletonCards = ({ count = 3 }: SkeletonCardsProps) => {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('ui.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={36} height={36} radius={radii.pill} />
            <Stack gap="sm" flex={1}>
              <Skeleton width="55%" />
              <Skeleton width="30%" height={10} />
            </Stack>
          </Row>
          <Skeleton />
          <Skeleton width="75%" />
        </Card>
      ))}
    </Stack>
  );
};
