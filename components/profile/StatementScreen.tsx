import { walletRoutes } from '@hourkin/domain/api/wallet';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useDateRange } from '@/hooks/profile/useDateRange';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useQuery } from '@/hooks/useQuery';
import { saveRouteFile } from '@/lib/api/files';
import { CategoryChart } from './CategoryChart';
import { DateRangeFields } from './DateRangeFields';
import { HoursGivenCard } from './HoursGivenCard';

export const StatementScreen = () => {
  const { t } = useTranslation();
  const { id } = useCurrentCommunity();
  const showErrorToast = useErrorToast();
  const rangeState = useDateRange();
  const input = rangeState.range && { params: { id }, query: rangeState.range };
  const summaryQuery = useQuery(walletRoutes.getStatementSummary, input);

  const downloadStatement = async () => {
    if (!input) return;
    const fileName = t('profile.statement.fileName', input.query);
    await saveRouteFile(walletRoutes.downloadStatement, input, fileName).catch(showErrorToast);
  };

  return (
    <Screen
      kind="detail"
      title={t('profile.statement.title')}
      fallbackHref="/profile"
      gap="lg"
      footer={
        <Button
          icon="download-outline"
          label={t('profile.statement.download')}
          isDisabled={!summaryQuery.data?.clock_minutes}
          onPress={downloadStatement}
        />
      }
    >
      <Text variant="secondary" color="muted">
        {t('profile.statement.introduction')}
      </Text>
      <DateRangeFields state={rangeState} />
      {input && (
        <QueryView query={summaryQuery}>
          {({ clock_minutes, day_count, categories }) =>
            clock_minutes > 0 ? (
              <>
                <HoursGivenCard
                  minutes={clock_minutes}
                  caption={t('profile.statement.days', { count: day_count })}
                />
                <CategoryChart categories={categories} />
              </>
            ) : (
              <EmptyState
                icon="document-text-outline"
                title={t('profile.statement.emptyTitle')}
                message={t('profile.statement.emptyMessage')}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
};
