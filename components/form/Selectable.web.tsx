import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { SelectableProps } from './Selectable';

/** A transparent input covers `children`, so the browser handles Space, arrows and tab order. */
export const Selectable = ({
  role,
  label,
  groupName,
  isChecked,
  onPress,
  style,
  children,
}: SelectableProps) => {
  const { colors } = useTheme();
  const [isFocusVisible, setIsFocusVisible] = useState(false);

  return (
    <View style={[style, isFocusVisible && [styles.focusRing, { outlineColor: colors.brand }]]}>
      {children}
      <input
        type={role}
        name={groupName}
        aria-label={label}
        checked={isChecked}
        onChange={onPress}
        onFocus={(event) => setIsFocusVisible(event.target.matches(':focus-visible'))}
        onBlur={() => setIsFocusVisible(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          margin: 0,
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  focusRing: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2 },
});
