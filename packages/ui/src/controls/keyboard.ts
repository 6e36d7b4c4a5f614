import type { RefObject } from 'react';
import type { View } from 'react-native';

// These serve a browser's keyboard; see the web twin. A phone moves the focus by itself.

export const useBorrowedFocus: (target?: RefObject<View | null>) => void = () => undefined;

export const MENU_KEYS: object = {};
