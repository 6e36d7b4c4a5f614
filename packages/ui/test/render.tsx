import { render } from '@testing-library/react-native';

import { createFormatter, FormatProvider, ThemeProvider } from '../src';

export const US = { locale: 'en-US', currency: 'USD', timeZone: 'America/Chicago', usesPounds: true };
const GERMAN = { locale: 'de-DE', currency: 'EUR', timeZone: 'Europe/Berlin', usesPounds: false };
export const us = createFormatter(US);
export const german = createFormatter(GERMAN);

/** Intl's no-break spaces as ordinary ones. */
export const plain = (text: string) => text.replace(/\s/g, ' ');

const wrapper = ({ children }) => (
  <ThemeProvider>
    <FormatProvider {...US}>{children}</FormatProvider>
  </ThemeProvider>
);

export const renderInKit = (element) => render(element, { wrapper });
