import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../appearance';

export function setNativeAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
