import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { Wordmark } from '@/components/brand/Wordmark';
import { Screen } from '@/components/navigation/Screen';
import type { ScreenFrameProps } from '@/components/navigation/screenProps';
import { TextSizeButton } from '@/components/settings/TextSizeButton';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useHasSideColumn } from '@/hooks/useHasSideColumn';
import { useSessionStore } from '@/lib/stores/session';
import { HowItWorks } from './HowItWorks';
import { LanguageButton } from './LanguageButton';
import { WelcomePanel } from './WelcomePanel';

interface WelcomeScreenProps extends Omit<
  ScreenFrameProps,
  'kind' | 'eyebrow' | 'backdrop' | 'isNarrow'
> {
  intro?: string;
  /** Replaces the wordmark where there is no side panel. It covers the header, so hide Back. */
  banner?: ReactNode;
  /** Explains hours under the content. Desktop always explains them in the side panel. */
  hasExplanation?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before a community: signing in, the picker, invitations. */
export const WelcomeScreen = ({
  intro,
  banner,
  hasExplanation = false,
  children,
  ...frame
}: WelcomeScreenProps) => {
  const hasSidePanel = useHasSideColumn();
  const isSignedOut = useSessionStore((state) => state.token === null);
  const eyebrow =
    banner && !hasSidePanel ? (
      <View style={styles.banner}>{banner}</View>
    ) : (
      <View style={styles.wordmark}>
        <Wordmark size={hasSidePanel ? 48 : 40} />
      </View>
    );

  return (
    <View style={styles.columns}>
      {hasSidePanel && <WelcomePanel />}
      <Screen
        {...frame}
        kind="detail"
        gap="xl"
        isNarrow
        backdrop={!hasSidePanel && <SkyBackdrop />}
        eyebrow={eyebrow}
      >
        {intro ? (
          <Text color="muted" style={styles.intro}>
            {intro}
          </Text>
        ) : null}
        {children}
        {isSignedOut && (
          <Row gap="none" justify="center" isWrapping>
            <TextSizeButton />
            <LanguageButton />
          </Row>
        )}
        {hasExplanation && !hasSidePanel && (
          <Card>
            <HowItWorks />
          </Card>
        )}
      </Screen>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  banner: { marginTop: -spacing.xxxl, paddingBottom: spacing.xl },
  wordmark: { paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  intro: { marginTop: -spacing.xs },
});
