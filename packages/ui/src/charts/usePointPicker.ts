import { useState } from 'react';
import { Platform, type PointerEvent, type ViewProps } from 'react-native';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };

/** Picks one of a chart's points by tap, mouse, arrow keys or a screen reader's swipes. The props go on the plot. */
export function usePointPicker(count: number, indexAt: (x: number) => number): [number | null, ViewProps] {
  const [tapped, setTapped] = useState<number | null>(null);
  const [hovered, setHovered] = useState<number | null>(null);
  const within = (index: number): number => Math.max(0, Math.min(count - 1, index));
  const index = hovered ?? tapped;

  function step(name: string): void {
    const by = KEY_STEPS[name];
    if (by) setTapped(index === null ? (by > 0 ? 0 : count - 1) : within(index + by));
    else if (name === 'Escape') setTapped(null);
    setHovered(null);
  }

  const onPlatform =
    Platform.OS === 'web'
      ? {
          role: 'img' as const,
          tabIndex: 0 as const,
          onKeyDown: ({ key }: { key: string }) => step(key),
          onBlur: () => setTapped(null),
          onPointerMove: ({ nativeEvent }: PointerEvent) =>
            setHovered(nativeEvent.pointerType === 'mouse' ? within(indexAt(nativeEvent.offsetX)) : null),
          onPointerLeave: () => setHovered(null),
        }
      : ({
          accessibilityRole: 'adjustable',
          accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
          onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
        } satisfies ViewProps);

  return [
    index !== null && index < count ? index : null,
    {
      ...onPlatform,
      accessible: true,
      onStartShouldSetResponder: () => true,
      onResponderRelease({ nativeEvent }) {
        const point = within(indexAt(nativeEvent.locationX));
        setTapped(point === tapped ? null : point);
      },
    },
  ];
}
