import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { ROUTE_PANEL_PADDING } from './RouteMapLayout';

export function RoutePanelFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" wrap style={styles.footer}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { padding: ROUTE_PANEL_PADDING, paddingTop: 8 } });
