import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { LegalPage } from './legalPages';

interface LegalLinksProps {
  pages: readonly LegalPage[];
}

export const LegalLinks = ({ pages }: LegalLinksProps) => {
  const { t } = useTranslation();
  return (
    <Row gap="none" justify="center" isWrapping>
      {pages.map((page) => (
        <Touchable key={page} href={`/${page}`} style={styles.link}>
          <Text variant="secondary" color="muted" style={styles.label}>
            {t(`legal.${page}.link`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  label: { textDecorationLine: 'underline' },
});
