import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import type { Accent } from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Decoration: screen readers skip it, so the words beside it or its button must carry the meaning. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? colors.muted} />
    </View>
  );
}

/** An icon on a round, muted colour. */
export function IconBadge({
  icon,
  accent,
  size = 36,
}: {
  icon: IconName;
  accent: Accent;
  size?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors.accent[accent] }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
