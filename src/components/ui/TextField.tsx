import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { fontFamilies, sizes, spacing, textVariants } from '../../config/tokens';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, mode } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          // Android draws the highlight with this exact colour; iOS makes it translucent.
          selectionColor={Platform.OS === 'android' ? `${colors.primary}55` : colors.primary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    paddingVertical: spacing.xs,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.sm, textAlignVertical: 'top' },
});
