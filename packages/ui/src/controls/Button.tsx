import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { toggleState, Touchable, type TouchableProps } from '../components/Touchable';
import { useFormat } from '../format/FormatProvider';
import { useColors } from '../theme/themes';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** In place of the label's colour, as for a gold star. */
  iconColor?: string;
  /** After the label. */
  endIcon?: IconName;
  /** `outlined` unless given. `primary` is for a screen's one main action. */
  kind?: 'outlined' | 'primary' | 'danger' | 'plain';
}

export function Button({
  label,
  icon,
  iconColor,
  endIcon,
  kind = 'outlined',
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [backgroundColor, borderColor, color] = {
    outlined: [colors.surface, colors.outline, colors.text],
    primary: [colors.primary, colors.primary, colors.onPrimary],
    danger: [colors.tone.bad.text, colors.tone.bad.text, colors.onPrimary],
    plain: ['transparent', 'transparent', colors.link],
  }[kind];
  return (
    <Touchable
      {...props}
      style={[styles.button, { backgroundColor, borderColor }, props.disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <Text numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} color={color} />}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What it does, for screen readers. */
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, props.disabled && styles.disabled, style]}>
      <Icon name={icon} size={22} color={color ?? colors.text} />
    </Touchable>
  );
}

interface FilterChipProps {
  label: string;
  /** How many rows it would show. */
  count?: number;
  selected: boolean;
  onPress: () => void;
}

/** A filter that is on or off. */
export function FilterChip({ label, count, selected, onPress }: FilterChipProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const [backgroundColor, borderColor] = selected ? [colors.primary, colors.primary] : [colors.surface, colors.outline];
  return (
    <Touchable {...toggleState(selected)} onPress={onPress} style={[styles.button, { backgroundColor, borderColor }]}>
      <Text style={[styles.label, selected && { color: colors.onPrimary }]}>{label}</Text>
      {count !== undefined && (
        <Text variant="label" tone="muted" style={selected && { color: colors.onPrimary }}>
          {format.number(count)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.45 },
});
