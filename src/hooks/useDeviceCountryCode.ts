import { useLocales } from 'expo-localization';

/** Empty when the device's region is not a country, such as `419` for Latin America. */
export function useDeviceCountryCode(): string {
  const [{ regionCode }] = useLocales();
  return regionCode?.length === 2 ? regionCode : '';
}
