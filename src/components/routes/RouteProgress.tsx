import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Row } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import type { RouteStop } from '@/domain/routes/route';

/** One segment per stop, for use on the brand color. */
export function RouteProgress({ stops }: { stops: RouteStop[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={4}>
      {stops.map(({ contactId, status }) => (
        <View key={contactId} style={[styles.segment, styles[status]]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.onBrand },
  visited: { opacity: 1 },
  skipped: { opacity: 0.6 },
  pending: { opacity: 0.3 },
}));
