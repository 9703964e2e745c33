import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing, touchTargets } from '@/themes/tokens';

interface DevChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A row of buttons, each labelled with the value that it selects. */
export function DevChoice<const Value extends string | number | boolean>({
  label,
  values,
  value,
  onChange,
}: DevChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      {values.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            { backgroundColor: option === value ? colors.accent : colors.control },
          ]}
        >
          <AppText
            variant="captionStrong"
            color={option === value ? 'textOnAccent' : 'textPrimary'}
          >
            {String(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { width: '100%' },
  option: {
    minHeight: touchTargets.standard,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
