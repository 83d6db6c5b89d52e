import { SEARCH_MAX_LENGTH } from '@hourkin/domain/limits';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { InputBox, useInputTextStyle } from './InputBox';
import { ScaledTextInput } from './ScaledTextInput';

interface SearchInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export const SearchInput = ({ label, value, onChange, autoFocus }: SearchInputProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const textStyle = useInputTextStyle();
  const inputRef = useRef<TextInput>(null);

  const clearText = () => {
    onChange('');
    inputRef.current?.focus();
  };

  return (
    <InputBox style={styles.box}>
      <Icon name="search-outline" color="muted" />
      <ScaledTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={SEARCH_MAX_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={[textStyle, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('form.clear_search')}
          onPress={clearText}
        />
      )}
    </InputBox>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget + 2, paddingLeft: spacing.md },
  input: { padding: spacing.sm },
});
