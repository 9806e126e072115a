import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Hides its content from VoiceOver and TalkBack while a modal layer covers it. */
export function CoverableView({
  isCovered,
  ...props
}: ViewProps & { isCovered: boolean }): ReactNode {
  return (
    <View
      {...props}
      // Otherwise a change of `isCovered` moves the native children to another parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}
