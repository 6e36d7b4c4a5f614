import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW } from '@msd/ui';

/** In a wide window the drawer stays open as a side list. */
export const useHasSideList = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
