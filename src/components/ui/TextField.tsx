import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FocusedFieldContext } from '@/hooks/use-focus-scroll';
import { useTheme } from '@/themes/theme-context';
import { fonts, radii, spacing } from '@/themes/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A control inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input. It shows a character count when `maxLength` is set. */
export function TextField({
  label,
  error,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const setFocusedField = use(FocusedFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        {inputProps.maxLength !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {`${inputProps.value?.length ?? 0} / ${inputProps.maxLength}`}
          </AppText>
        )}
      </View>
      <View style={[styles.frame, { borderColor, backgroundColor: colors.card }]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(containerRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            style,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.text,
    fontSize: 16,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  error: { paddingHorizontal: spacing.xs },
});
