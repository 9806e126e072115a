import type { ReactNode } from 'react';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { RouteLeg } from '@/domain/routes/route';

const UNKNOWN_VALUE = '–';

interface Props {
  travel: RouteLeg | null;
  visitsText: string;
}

export function RouteTotals({ travel, visitsText }: Props): ReactNode {
  const { t, formatDistance, formatDuration } = useI18n();
  return (
    <Row align="stretch" wrap>
      <TotalTile
        label={t('routes.totals.distance')}
        value={travel && formatDistance(travel.distanceMeters)}
      />
      <TotalTile
        label={t('routes.totals.driving')}
        value={travel && formatDuration(travel.durationSeconds)}
      />
      <TotalTile label={t('routes.totals.visits')} value={visitsText} />
    </Row>
  );
}

function TotalTile({ label, value }: { label: string; value: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={label} style={styles.tile}>
      <Text variant="title" color={value ? 'text' : 'textMuted'}>
        {value ?? UNKNOWN_VALUE}
      </Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 84,
    padding: 10,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
