import { usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SideRail } from '@/components/navigation/SideRail';
import { TabHeaderProvider } from '@/components/navigation/TabHeaderProvider';
import { InboxButton } from '@/components/notifications/InboxButton';
import { CreditCelebration } from '@/components/profile/CreditCelebration';
import { Button } from '@/components/ui/Button';
import { useOutboxDelivery } from '@/hooks/feed/useOutboxDelivery';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { CommunitySwitcher } from './CommunitySwitcher';

interface CommunityShellProps {
  children: ReactNode;
}

/** The navigation and the background work that surround every screen of a community. */
export const CommunityShell = ({ children }: CommunityShellProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  // The form's submit button has the same label as the rail's button.
  const isRequestFormOpen = usePathname() === '/requests/new';
  useLiveUpdates();
  useOutboxDelivery();

  return (
    <TabHeaderProvider
      communitySwitcher={<CommunitySwitcher placement="header" />}
      inboxButton={<InboxButton />}
    >
      <View style={styles.shell}>
        <SideRail
          communitySwitcher={<CommunitySwitcher placement="rail" />}
          mainAction={
            !isRequestFormOpen && (
              <Button
                label={t('requests.askForHelp')}
                onPress={() => router.navigate('/requests/new')}
              />
            )
          }
        />
        <View style={styles.content}>{children}</View>
      </View>
      <CreditCelebration />
    </TabHeaderProvider>
  );
};

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
