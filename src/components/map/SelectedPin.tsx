import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type PinHandlers, PinMarker } from './PinMarker';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useAdapters } from '@/context/ServicesContext';
import type { PinRecord } from '@/domain/map/pins';

const LABEL_ANCHOR = { x: 0.5, y: 0 };

/** Drawn above the clustered pins, so a selection leaves the cluster index untouched. */
export function SelectedPin({
  record,
  ...handlers
}: PinHandlers & { record: PinRecord }): ReactNode {
  const styles = useStyles();
  const { Marker } = useAdapters().map;
  return (
    <>
      <PinMarker
        {...handlers}
        pin={{ id: record.contactId, lat: record.lat, lng: record.lng, records: [record] }}
        isSelected
      />
      <Marker
        key={record.label}
        coordinates={record}
        label={record.label}
        anchor={LABEL_ANCHOR}
        zIndex={2}
      >
        <View style={styles.label}>
          <Text variant="caption" color="onNavigation" numberOfLines={1} allowFontScaling={false}>
            {record.label}
          </Text>
        </View>
      </Marker>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    maxWidth: 220,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
    backgroundColor: colors.navigation,
  },
}));
