import { useLocales } from 'expo-localization';
import type { DistanceUnit } from '@/domain/geo/coordinates';
import type { Language } from '@/domain/languages';
import type { Appearance } from '@/services/device/appearance';
import { usePreference } from './usePreference';

export interface Settings {
  /** Null follows the device. */
  language: Language | null;
  units: DistanceUnit;
  appearance: Appearance;
  writeBackDefault: boolean;
}

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const [overrides, setOverrides] = usePreference<Partial<Settings>>('settings');
  const [{ measurementSystem }] = useLocales();
  const settings: Settings = {
    language: null,
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    appearance: 'system',
    writeBackDefault: false,
    ...overrides,
  };
  return [settings, (changes): void => setOverrides({ ...overrides, ...changes })];
}
