import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface AlternativeLinkProps extends Pick<ButtonProps, 'label' | 'href' | 'onPress'> {
  question: string;
}

/** A question with its answer as a link, such as "New here? Create account". */
export const AlternativeLink = ({ question, ...buttonProps }: AlternativeLinkProps) => (
  <Row gap="none" justify="center" isWrapping>
    <Text variant="secondary" color="muted">
      {question}
    </Text>
    <Button {...buttonProps} variant="ghost" isCompact />
  </Row>
);
