import { renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from './useBottomInset';

test.each([
  [34, false],
  [0, true],
])('returns %i when the visibility of the keyboard is %s', (expectedInset, isKeyboardVisible) => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, right: 0, bottom: 34, left: 0 });
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

  expect(renderHook(useBottomInset).result.current).toBe(expectedInset);
});
