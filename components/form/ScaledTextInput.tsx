import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useScaledTextStyle } from '@/contexts/TextScaleContext';

interface ScaledTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput whose `fontSize` and `lineHeight` follow the text scale. */
export const ScaledTextInput = ({ style, ...inputProps }: ScaledTextInputProps) => {
  const scaledStyle = useScaledTextStyle(style, inputProps.maxFontSizeMultiplier ?? undefined);
  return <TextInput {...inputProps} style={scaledStyle} />;
};
