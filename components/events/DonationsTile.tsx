import { eventRoutes, type CommunityEvent, type Donation } from '@hourkin/domain/api/events';
import { canPerformAction } from '@hourkin/domain/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useEventViewer } from '@/hooks/events/useEventViewer';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatShortDate } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { getFirstName } from '@/lib/format/names';
import { PagedSection } from './PagedSection';
import { RecordDonationSheet } from './RecordDonationSheet';

interface DonationsTileProps {
  event: CommunityEvent;
}

const PAGE_SIZE = 8;

export const DonationsTile = ({ event }: DonationsTileProps) => {
  const { t } = useTranslation();
  const canRecord = canPerformAction(useEventViewer(), 'record_donation', event);
  const params = { id: event.id };
  const query = usePagedQuery(eventRoutes.listDonations, { params, query: { limit: PAGE_SIZE } });
  const deleteDonation = useCommand(eventRoutes.deleteDonation);
  const { openSheet, getSheetProps } = useActiveSheet<'record' | 'delete'>();
  const [selectedDonation, setSelectedDonation] = useState<Donation>();

  const renderDonation = (donation: Donation) => {
    const amount = formatMoney(donation.amount, event.currency);
    const confirmDeletion = () => {
      setSelectedDonation(donation);
      openSheet('delete');
    };
    return (
      <Row key={donation.id} gap="lg" style={styles.donation}>
        <Row flex={1} isWrapping style={styles.details}>
          <Stack gap="none" style={styles.note}>
            <Text>{donation.note ?? t('events.fundraising.untitled')}</Text>
            <Text variant="caption" color="muted">
              {t('events.fundraising.recordedBy', {
                name: getFirstName(donation.recorder.display_name),
                date: formatShortDate(donation.created_at),
              })}
            </Text>
          </Stack>
          <Text variant="numberSmall">{amount}</Text>
        </Row>
        {canRecord && (
          <View style={styles.deleteButton}>
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('events.fundraising.delete', { amount })}
              onPress={confirmDeletion}
            />
          </View>
        )}
      </Row>
    );
  };

  return (
    <View>
      <Tile label={t('events.fundraising.amounts')}>
        <PagedSection query={query} emptyMessage={t('events.fundraising.empty')}>
          {(donations) => <DividedList>{donations.map(renderDonation)}</DividedList>}
        </PagedSection>
        {canRecord && (
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('events.fundraising.record')}
            onPress={() => openSheet('record')}
          />
        )}
      </Tile>
      <RecordDonationSheet {...getSheetProps('record')} event={event} />
      {selectedDonation && (
        <ConfirmSheet
          {...getSheetProps('delete')}
          title={t('events.fundraising.deleteTitle', {
            amount: formatMoney(selectedDonation.amount, event.currency),
          })}
          message={t('events.fundraising.deleteMessage')}
          confirmLabel={t('events.fundraising.deleteConfirm')}
          isDestructive
          onConfirm={() =>
            deleteDonation({ params: { ...params, donation_id: selectedDonation.id } })
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  donation: { paddingVertical: spacing.sm },
  details: { rowGap: 0 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  // Aligns the glyph, not its touch target, with the tile's content.
  deleteButton: { marginHorizontal: -spacing.md },
});
