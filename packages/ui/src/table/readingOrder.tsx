import { Children, cloneElement, isValidElement, type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

type RenderStack = Map<string, { index: number }>;

/** How long after its last move a list counts as at rest. */
const REST_MS = 200;

const isRows = (child: unknown): child is ReactElement<{ renderStack: RenderStack }> =>
  isValidElement<object>(child) && 'renderStack' in child.props;

/**
 * The props of a FlashList's scroller in a browser. FlashList leaves a recycled row where it was in the page, but Tab
 * and screen readers follow the page's order. A row that is moved is laid out from nothing, so the rows are put in
 * order once a scroll has come to rest, or as soon as a key goes down.
 */
export function useReadingOrder({ children, onScroll, ...props }: ScrollViewProps): ScrollViewProps {
  const [heldKeys, setHeldKeys] = useState<string[] | null>(null);
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(rest.current), []);
  const release = (): void => setHeldKeys(null);

  const stack = Children.toArray(children).find(isRows)?.props.renderStack ?? [];
  const place = ([key, { index }]: [string, { index: number }]): number =>
    heldKeys?.includes(key) ? heldKeys.indexOf(key) - heldKeys.length : index;
  const rows = new Map([...stack].sort((a, b) => place(a) - place(b)));
  return {
    ...props,
    children: Children.map(children, (child) => (isRows(child) ? cloneElement(child, { renderStack: rows }) : child)),
    // Without this a browser reports only the start and the end of a scroll, and a list is blank in between.
    scrollEventThrottle: 1,
    ...{ onKeyDown: release },
    onScroll(event) {
      setHeldKeys((held) => held ?? [...rows.keys()]);
      clearTimeout(rest.current);
      rest.current = setTimeout(release, REST_MS);
      onScroll?.(event);
    },
  };
}

function OrderedScroller(props: ScrollViewProps): ReactElement {
  return <ScrollView {...useReadingOrder(props)} />;
}

/** For the `renderScrollComponent` of a FlashList that is not a `Table`. */
export const renderOrderedScroller = (props: ScrollViewProps): ReactElement =>
  Platform.OS === 'web' ? <OrderedScroller {...props} /> : <ScrollView {...props} />;
