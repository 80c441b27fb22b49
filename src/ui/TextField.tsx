import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  maxFontScales,
  sizes,
  spacing,
  typography,
  useColors,
} from '../theme/tokens';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.pencil}
      cursorColor={colors.ink}
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScales.control}
      disableFullscreenUI
      {...rest}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.field,
        { color: colors.ink, borderColor: focused ? colors.ink : colors.rule },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.hairline,
    // The border already shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
