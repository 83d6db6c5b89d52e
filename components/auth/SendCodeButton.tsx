import type { CodeIntent } from '@hourkin/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/contexts/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { requestEmailCode } from '@/lib/auth/emailCodes';

interface SendCodeButtonProps {
  email: string;
  intent: CodeIntent;
  label?: string;
  onSent?: () => void;
}

export const SendCodeButton = ({ email, intent, label, onSent }: SendCodeButtonProps) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  const handleSent = () => {
    showToast({ message: t('auth.code.sent', { email }), tone: 'success' });
    onSent?.();
  };

  return (
    <Button
      label={label ?? t('auth.code.resend')}
      variant="ghost"
      icon="mail-outline"
      isCompact
      onPress={() => requestEmailCode(email, intent).then(handleSent, showErrorToast)}
    />
  );
};
