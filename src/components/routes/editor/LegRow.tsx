import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ColorDot } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { RouteLeg } from '@/domain/routes/route';
import { joinNonEmpty } from '@/domain/text';
import { STOP_BADGE_SIZE } from '../StopBadge';
import { describeTravel } from '../travelText';
import { TIMELINE_CARD_PADDING } from './TimelineCard';

/** iOS cannot draw a dotted border on a single side, so the line consists of views. */
const DOT_COUNT = 6;

/** The connection between two cards, with the drive if it is known. */
export function LegRow({
  leg,
  waitMinutes = 0,
}: {
  leg?: RouteLeg | null;
  waitMinutes?: number;
}): ReactNode {
  const i18n = useI18n();
  const { colors } = useTheme();
  const waitText =
    waitMinutes > 0
      ? i18n.t('routes.stop.wait', { duration: i18n.formatDuration(waitMinutes * 60) })
      : null;
  return (
    <Row gap={6} style={styles.row}>
      <Column align="center" justify="space-evenly" style={styles.line}>
        {range(DOT_COUNT).map((index) => (
          <ColorDot key={index} color={colors.inputBorder} size={3} />
        ))}
      </Column>
      {leg && (
        <>
          <Icon name="car-outline" size={15} color="textMuted" />
          <Text variant="secondary" color="textMuted" fill>
            {joinNonEmpty([describeTravel(leg, i18n), waitText])}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, paddingLeft: TIMELINE_CARD_PADDING + 1 },
  line: { width: STOP_BADGE_SIZE, alignSelf: 'stretch', marginRight: 6 },
});
