import { useTranslation } from 'react-i18next';
import { SkyBackdrop } from '@/components/brand/SkyBackdrop';
import { Screen } from '@/components/navigation/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LegalLinks } from './LegalLinks';
import { LEGAL_PAGES, LEGAL_SECTIONS, type LegalPage } from './legalPages';
import { OperatorCard } from './OperatorCard';

interface LegalScreenProps {
  page: LegalPage;
}

export const LegalScreen = ({ page }: LegalScreenProps) => {
  const { t } = useTranslation();
  return (
    <Screen kind="detail" title={t(`legal.${page}.title`)} backdrop={<SkyBackdrop />} gap="xxl">
      <Text>{t(`legal.${page}.summary`)}</Text>
      <OperatorCard />
      {LEGAL_SECTIONS[page].map((section) => (
        <Stack key={section} gap="sm">
          <Text variant="headline" headingLevel={2}>
            {t(`legal.sections.${section}.heading`)}
          </Text>
          {t(`legal.sections.${section}.text`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
        </Stack>
      ))}
      <LegalLinks pages={LEGAL_PAGES.filter((otherPage) => otherPage !== page)} />
    </Screen>
  );
};
