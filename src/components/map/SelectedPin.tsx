import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useAdapters } from '@/context/ServicesContext';
import type { Stage } from '@/domain/stages/stage';
import type { MapSelection } from '@/hooks/useMapSelection';
import { type PinHandlers, PinMarker } from './PinMarker';

const LABEL_ANCHOR = { x: 0.5, y: 0 };

interface Props extends PinHandlers, MapSelection {
  stages: Stage[];
}

/** Drawn above the clustered pins, so a selection leaves the cluster index untouched. */
export function SelectedPin({ record, caption, ...pinProps }: Props): ReactNode {
  const styles = useStyles();
  const { Marker } = useAdapters().map;
  return (
    <>
      <PinMarker {...pinProps} records={[record]} isSelected />
      <Marker key={caption} coordinates={record} label={caption} anchor={LABEL_ANCHOR} zIndex={2}>
        <View style={styles.label}>
          <Text
            variant="caption"
            color="onNavigation"
            numberOfLines={1}
            ellipsizeMode="middle"
            allowFontScaling={false}
          >
            {caption}
          </Text>
        </View>
      </Marker>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    maxWidth: 260,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
    backgroundColor: colors.floatingBar,
  },
}));
