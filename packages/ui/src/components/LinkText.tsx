import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../theme/tokens';

import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

interface LinkTextProps {
  children: string;
  /** Without it the text is plain: for a name that the user may not open. */
  onPress?: () => void;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** A name that opens its record. It takes the room of its text, and a thumb's room for taps. */
export function LinkText({ children, onPress, variant = 'strong', numberOfLines }: LinkTextProps): ReactElement {
  const text = (
    <Text variant={variant} numberOfLines={numberOfLines} tone={onPress && 'link'}>
      {children}
    </Text>
  );
  if (!onPress) return text;
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    paddingVertical: SPACE.md,
    marginVertical: -SPACE.md,
    zIndex: 1,
  },
});
