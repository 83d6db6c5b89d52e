import type { CalendarEntry, IcsRoute } from '@hourkin/domain/calendar';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useCalendarSync } from '@/hooks/calendar/useCalendarSync';
import { useErrorToast } from '@/hooks/useErrorToast';

interface AddToCalendarButtonProps extends Pick<ButtonProps, 'isCompact' | 'style'> {
  entry: CalendarEntry;
  icsRoute: IcsRoute;
}

const ACTION_ICONS = {
  add: 'calendar-outline',
  added: 'calendar',
  update: 'sync-outline',
  remove: 'calendar-clear-outline',
} as const;

/**
 * Renders nothing for a cancelled entry that was never added. The fallback note follows the
 * button at full width, so the parent must be a column or a wrapping row.
 */
export const AddToCalendarButton = ({
  entry,
  icsRoute,
  ...buttonProps
}: AddToCalendarButtonProps) => {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { action, fallbackReason, syncEntry } = useCalendarSync(entry, icsRoute);
  if (!action) return null;

  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        icon={ACTION_ICONS[action]}
        label={t(`calendar.actions.${action}`)}
        onPress={() => syncEntry().catch(showErrorToast)}
      />
      {fallbackReason && (
        <View aria-live="polite" style={styles.note}>
          <Callout
            title={t(`calendar.fallback.${fallbackReason}.title`)}
            message={t(`calendar.fallback.${fallbackReason}.message`)}
            onPress={fallbackReason === 'denied' ? () => void Linking.openSettings() : undefined}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { width: '100%' },
});
