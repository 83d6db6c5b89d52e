import { useCurrentUser } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import { EmailField } from './EmailField';

/** A read-only field that tells password managers which account a new password belongs to. */
export const AccountEmailField = () => {
  const { email } = useCurrentUser();
  const { colors } = useTheme();
  return (
    <EmailField value={email} onChange={() => undefined} readOnly style={{ color: colors.muted }} />
  );
};
