import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useMapState } from '@/context/MapStateContext';
import { useStages } from '@/hooks/useStages';

/** The map provider's logo is in the bottom left corner and must stay visible. */
const LOGO_CLEARANCE = 20;

export function StageLegend(): ReactNode {
  const { t } = useI18n();
  const { data: stages = [] } = useStages();
  const layer = useMapState('layer');
  return (
    <Card isFloating style={styles.card}>
      <ScrollView style={styles.scroll}>
        <Row role="list" aria-label={t('map.legend.title')} wrap style={styles.entries}>
          {stages.map(({ id, name, color }) => (
            <LegendEntry key={id} label={name} color={color} />
          ))}
          {layer === 'contacts' && (
            <LegendEntry label={t('map.legend.noDeal')} color={NO_DEAL_COLOR} />
          )}
        </Row>
      </ScrollView>
    </Card>
  );
}

function LegendEntry({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row role="listitem" gap={5} style={styles.entry}>
      <ColorDot color={color} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        shrink
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxHeight: 104, marginBottom: LOGO_CLEARANCE, padding: 0 },
  // By default a ScrollView grows, and Yoga would give the card its maximum height.
  scroll: { flexGrow: 0 },
  entries: { columnGap: 12, rowGap: 4, paddingHorizontal: 12, paddingVertical: 8 },
  entry: { maxWidth: 160 },
});
