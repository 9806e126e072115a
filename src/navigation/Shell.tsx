import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LogOfferBar } from '@/components/activities/LogOfferBar';
import { CoverableView } from '@/components/ui/CoverableView';
import { Row } from '@/components/ui/Stack';
import { SHELL_GAP } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { InspectorHost, useInspectorPresentation } from './InspectorHost';
import { Sidebar } from './Sidebar';

interface Props {
  activeTab: string;
  /** True when a detail screen is pushed over the active tab. */
  isTabCovered: boolean;
  children: ReactNode;
}

/** Sidebar, main area and inspector. Every width has the same tree, so resizing keeps all state. */
export function Shell({ activeTab, isTabCovered, children }: Props): ReactNode {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const presentation = useInspectorPresentation(activeTab === 'Map' && !isTabCovered);
  const phoneMargins = { marginLeft: insets.left, marginRight: insets.right };
  const tabletMargins = {
    marginTop: Math.max(insets.top, SHELL_GAP),
    marginRight: Math.max(insets.right, SHELL_GAP),
    marginBottom: Math.max(insets.bottom, SHELL_GAP),
    marginLeft: Math.max(insets.left, SHELL_GAP),
  };
  return (
    <Row fill align="stretch" gap={SHELL_GAP} style={isPhone ? phoneMargins : tabletMargins}>
      {!isPhone && <Sidebar activeTab={activeTab} />}
      <CoverableView role="main" isCovered={presentation === 'screen'} style={{ flex: 1 }}>
        {children}
      </CoverableView>
      {presentation && <InspectorHost presentation={presentation} />}
      <LogOfferBar />
    </Row>
  );
}
