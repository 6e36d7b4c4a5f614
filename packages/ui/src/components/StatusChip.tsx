import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/themes';
import { RADIUS, SPACE, type Tone } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A word or two on a soft colour: `2 days late`, `Ready to Ship`. */
export function StatusChip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { soft, text } = useColors().tone[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.chip, { backgroundColor: soft }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { fontWeight: '500', flexShrink: 1 },
});
