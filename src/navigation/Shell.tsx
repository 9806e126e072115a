import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LogOfferBar } from '@/components/activities/LogOfferBar';
import { CoverableView } from '@/components/ui/CoverableView';
import { Row } from '@/components/ui/Stack';
import { useRaisedToasts } from '@/components/ui/ToastHost';
import { SHELL_GAP } from '@/constants/layout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLayout } from '@/hooks/useLayout';
import { InspectorHost, useInspectorPresentation } from './InspectorHost';
import { Sidebar } from './Sidebar';
import type { AppParamList } from './types';

const TABS_WITH_FLOATING_CONTROLS = ['Map', 'Contacts'];

interface Props {
  activeTab: string;
  /** `Tabs`, or the detail screen that is pushed over the active tab. */
  topScreen: keyof AppParamList;
  children: ReactNode;
}

/** Sidebar, main area and inspector. Every width has the same tree, so resizing keeps all state. */
export function Shell({ activeTab, topScreen, children }: Props): ReactNode {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const visibleScreen = topScreen === 'Tabs' ? activeTab : topScreen;
  const presentation = useInspectorPresentation(visibleScreen === 'Map');
  useRaisedToasts(isPhone && !presentation && TABS_WITH_FLOATING_CONTROLS.includes(visibleScreen));
  const phoneMargins = { marginLeft: insets.left, marginRight: insets.right };
  const tabletMargins = {
    marginTop: Math.max(insets.top, SHELL_GAP),
    marginRight: Math.max(insets.right, SHELL_GAP),
    marginBottom: Math.max(bottomInset, SHELL_GAP),
    marginLeft: Math.max(insets.left, SHELL_GAP),
  };
  return (
    <Row fill align="stretch" gap={SHELL_GAP} style={isPhone ? phoneMargins : tabletMargins}>
      {!isPhone && <Sidebar activeItem={topScreen === 'Sync' ? topScreen : activeTab} />}
      <CoverableView role="main" isCovered={presentation === 'screen'} style={{ flex: 1 }}>
        {children}
      </CoverableView>
      {presentation && <InspectorHost presentation={presentation} />}
      <LogOfferBar />
    </Row>
  );
}
