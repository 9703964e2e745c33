import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/themes/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow, type ListRowProps } from './ListRow';

export interface ListItemProps extends Omit<ListRowProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Names what a press does, in place of the chevron: "Retry". */
  actionLabel?: string;
  /** Replaces the chevron that a pressable item has. */
  accessory?: ReactNode;
}

function PressIndicator({ actionLabel }: { actionLabel?: string }): ReactNode {
  if (actionLabel === undefined) return <Icon name="chevron-right" color="textSecondary" />;
  return (
    <AppText variant="bodyStrong" color="accent">
      {actionLabel}
    </AppText>
  );
}

export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  actionLabel,
  accessory,
  ...rowProps
}: ListItemProps): ReactNode {
  return (
    <ListRow {...rowProps}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory ?? (rowProps.onPress && <PressIndicator actionLabel={actionLabel} />)}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 3 },
});
