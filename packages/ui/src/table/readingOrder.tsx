import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

type RecycledRows = { renderStack?: Map<string, { index: number }> };

/** FlashList leaves a recycled row where it was in the page, but Tab and screen readers follow the page's order. */
export const inReadingOrder = (children: ReactNode): ReactNode =>
  Children.map(children, (child) => {
    if (!isValidElement<RecycledRows>(child) || !child.props.renderStack) return child;
    const rows = [...child.props.renderStack].sort(([, a], [, b]) => a.index - b.index);
    return cloneElement(child, { renderStack: new Map(rows) });
  });

/** Without this a browser reports only the start and the end of a scroll, and a list is blank in between. */
export const EVERY_SCROLL_EVENT = { scrollEventThrottle: 1 };

/** For the `renderScrollComponent` of a FlashList that is not a `Table`. */
export const renderOrderedScroller = ({ children, ...props }: ScrollViewProps): ReactElement => (
  <ScrollView {...props} {...EVERY_SCROLL_EVENT}>
    {Platform.OS === 'web' ? inReadingOrder(children) : children}
  </ScrollView>
);
