import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { PADDLE_TYPES } from '@/domain/session/session';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSetting } from '@/hooks/use-settings';
import { getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

export function PaddleTypePicker(): ReactNode {
  const theme = useTheme();
  const { isShort } = useCompactLayout();
  const [selectedType, setSelectedType] = useSetting('lastPaddleType');
  const selectedStyle = {
    backgroundColor: getTintColor(theme, 'accent'),
    borderColor: theme.colors.accent,
  };
  return (
    <View role="radiogroup" aria-label="Paddle type" style={styles.group}>
      {PADDLE_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setSelectedType(type)}
            style={styles.option}
          >
            <Surface
              isPadded={false}
              style={[styles.card, !isShort && styles.tallCard, isSelected && selectedStyle]}
            >
              <Icon
                name={PADDLE_TYPE_ICONS[type]}
                size={isShort ? 34 : 50}
                color={isSelected ? 'accent' : 'textSecondary'}
              />
              <AppText variant="bodyStrong">{PADDLE_TYPE_LABELS[type]}</AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={16} color="accent" />
                </View>
              )}
            </Surface>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 10 },
  option: { flex: 1 },
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  tallCard: { gap: spacing.sm, paddingVertical: spacing.lg },
  checkMark: { position: 'absolute', top: 10, right: 10 },
});
