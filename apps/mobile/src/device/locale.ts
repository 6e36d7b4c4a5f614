import { useLocales } from 'expo-localization';

const REGIONS_USING_POUNDS = ['US', 'LR', 'MM'];

/** A browser reports no measurement system, so there the region decides. */
export function useDeviceLocale(): { locale: string; usesPounds: boolean } {
  const [{ languageTag, measurementSystem, regionCode }] = useLocales();
  const usesPounds = measurementSystem
    ? measurementSystem === 'us'
    : REGIONS_USING_POUNDS.includes(regionCode ?? (languageTag === 'en' ? 'US' : ''));
  return { locale: languageTag, usesPounds };
}
