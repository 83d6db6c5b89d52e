import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BrandMark } from './BrandMark';

interface WordmarkProps {
  /** The height of the mark; the name scales with it. */
  size?: number;
}

export const Wordmark = ({ size = 36 }: WordmarkProps) => {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <BrandMark size={size} />
      <Text
        variant="sheetTitle"
        allowFontScaling={false}
        style={{ fontSize: size * 0.62, lineHeight: size }}
      >
        {t('ui.appName')}
      </Text>
    </Row>
  );
};
