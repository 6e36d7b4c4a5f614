import type { ReactElement } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { useReadingOrder } from './readingOrder';
import type { HeldProps, ListScrollerProps, SidewaysProps } from './viewport';

/** CSS that React Native's types lack. */
const css = (style: object): ViewStyle => style;
const STICKY = {
  left: css({ position: 'sticky', left: 0, zIndex: 1 }),
  top: css({ position: 'sticky', top: 0, zIndex: 2 }),
  bottom: css({ position: 'sticky', bottom: 0, zIndex: 1 }),
};
// Whatever takes the keyboard's focus is brought clear of the header and the totals.
const BOTH_WAYS = css({ overflowX: 'auto', scrollPaddingBlock: 56, outlineOffset: -2 });

export function Held({ style, ...props }: HeldProps): ReactElement {
  return <View {...props} style={[style, STICKY.left]} />;
}

export function Sideways({ width, scrolls, children }: SidewaysProps): ReactElement {
  return (
    <View tabIndex={scrolls ? 0 : undefined} style={scrolls && BOTH_WAYS}>
      <View style={scrolls && { width }}>{children}</View>
    </View>
  );
}

/** A browser scrolls one box both ways, which is also what sticky positions need. */
export function AroundList({ children }: SidewaysProps): ReactElement {
  return <>{children}</>;
}

export const PIN_TOTALS_AFTER = Infinity;

export function ListScroller({ parts, ...list }: ListScrollerProps): ReactElement {
  const { children, ...props } = useReadingOrder(list);
  return (
    <ScrollView {...props} tabIndex={0} style={BOTH_WAYS} contentContainerStyle={{ minWidth: parts.minWidth }}>
      {parts.above}
      <View {...parts.table} style={{ marginHorizontal: parts.margin }}>
        <View style={STICKY.top}>{parts.head}</View>
        {children}
        <View style={STICKY.bottom}>{parts.foot}</View>
      </View>
      {parts.below}
    </ScrollView>
  );
}
