import type { ReactNode } from 'react';
import type { FilterProps } from '@/components/filters/filterProps';
import { Chip } from '@/components/ui/Chip';
import { createStyles } from '@/components/ui/createStyles';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useMapState } from '@/context/MapStateContext';
import { countActiveCriteria, EMPTY_FILTER } from '@/domain/filters/recordFilter';

/** Says what the map shows whenever that is not simply every contact. */
export function ResultCount({
  count,
  filter,
  onChange,
}: FilterProps & { count: number }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const layer = useMapState('layer');
  const isFiltered = countActiveCriteria(filter) > 0;
  if (layer === 'contacts' && !isFiltered) {
    return null;
  }
  return (
    <Row style={styles.row}>
      <Row style={styles.count}>
        <Text aria-live="polite" variant="secondaryStrong" color="onNavigation" shrink>
          {t(`map.resultCount.${layer}`, { count })}
        </Text>
      </Row>
      {isFiltered && (
        <Chip label={t('common.clear')} isFloating onPress={() => onChange(EMPTY_FILTER)} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: TOUCH_TARGET, maxWidth: '100%' },
  count: {
    minHeight: 36,
    flexShrink: 1,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.floatingBar,
  },
}));
