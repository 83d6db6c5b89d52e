import type { ReactNode } from 'react';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';

interface SettingsFormScreenProps {
  title: string;
  intro: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of a screen that opens from Settings. */
export const SettingsFormScreen = ({ intro, children, ...frame }: SettingsFormScreenProps) => (
  <Screen {...frame} kind="detail" gap="xl" fallbackHref="/settings" isNarrow>
    <Text color="muted">{intro}</Text>
    {children}
  </Screen>
);
