import { type ReactElement, useRef, useState } from 'react';
import { FlatList, type LayoutRectangle, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { currentState, Touchable } from '../components/Touchable';
import { useFormat } from '../format/FormatProvider';
import { useColors } from '../theme/themes';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';

import { Button } from './Button';
import { MENU_KEYS } from './keyboard';
import { Overlay } from './Overlay';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SelectMenuProps<Value> {
  /** What is chosen: "Branch". Screen readers hear "Branch: Chicago". */
  label: string;
  /** For "all", add an option whose value is null or undefined. */
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  icon?: IconName;
  /** Shown on the button while the value is null or undefined. */
  placeholder?: string;
  testID?: string;
}

const MENU_WIDTH = 260;
/** Keeps the menu clear of the status bar and the home bar. */
const EDGE = 48;

function placeMenu(anchor: LayoutRectangle, window: { width: number; height: number }): ViewStyle {
  const width = Math.min(Math.max(MENU_WIDTH, anchor.width), window.width - 2 * SPACE.sm);
  const left = Math.max(SPACE.sm, Math.min(anchor.x, window.width - width - SPACE.sm));
  const top = anchor.y + anchor.height + SPACE.xs;
  const [below, above] = [window.height - top - EDGE, anchor.y - EDGE];
  return below >= Math.min(above, 5 * TOUCH_TARGET)
    ? { width, left, top, maxHeight: below }
    : { width, left, bottom: window.height - anchor.y + SPACE.xs, maxHeight: above };
}

/** A button that shows the choice and opens the list of options. */
export function SelectMenu<Value>({
  label,
  options,
  value,
  onChange,
  icon,
  placeholder,
  testID,
}: SelectMenuProps<Value>): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const window = useWindowDimensions();
  const button = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const chosen = options.find((option) => option.value === value)?.label;
  const shown = (value === null || value === undefined ? (placeholder ?? chosen) : chosen) ?? placeholder ?? label;

  function open(): void {
    button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    setIsOpen(true);
  }

  function choose(option: SelectOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Button
        ref={button}
        label={shown}
        icon={icon}
        endIcon="menu-down"
        aria-label={shown === label ? label : `${label}: ${shown}`}
        aria-expanded={isOpen}
        onPress={open}
        style={styles.button}
        testID={testID}
      />
      {isOpen && (
        <Overlay label={label} onDismiss={() => setIsOpen(false)}>
          <View
            role="menu"
            {...MENU_KEYS}
            aria-label={label}
            style={[
              styles.menu,
              { backgroundColor: colors.surface, borderColor: colors.border },
              anchor ? placeMenu(anchor, window) : styles.unplaced,
            ]}
          >
            <FlatList
              data={options}
              initialNumToRender={30}
              keyExtractor={(option) => String(option.value)}
              renderItem={({ item }) => (
                <Touchable
                  role="menuitem"
                  {...currentState(item.value === value)}
                  onPress={() => choose(item)}
                  style={[styles.option, item.value === value && { backgroundColor: colors.tint }]}
                >
                  <Text variant={item.value === value ? 'strong' : 'body'} style={styles.optionLabel}>
                    {item.label}
                  </Text>
                  {item.count !== undefined && <Text variant="caption">{format.number(item.count)}</Text>}
                  {item.value === value && <Icon name="check" size={18} color={colors.primary} />}
                </Touchable>
              )}
            />
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingRight: SPACE.sm },
  menu: {
    position: 'absolute',
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  unplaced: { opacity: 0, maxHeight: '50%' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  optionLabel: { flex: 1 },
});
