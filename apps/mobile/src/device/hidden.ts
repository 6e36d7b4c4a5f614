import { Platform, type ViewStyle } from 'react-native';

/**
 * Out of sight and reach, but still laid out. Under `display: none` a list loses its scroll position,
 * and a long one measures its rows without end.
 */
export const HIDDEN = (
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' }
) as ViewStyle;
