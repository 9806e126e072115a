import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContactCount } from '@/hooks/useContacts';

export function UnplacedButton(): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const inspector = useInspector();
  const count = useContactCount({ hasCoordinates: false }).data ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <Touchable onPress={() => inspector.openPanel('Unplaced', {})} style={styles.button}>
        <Icon name="alert-circle" size={18} color="warning" />
        <Text variant="secondaryStrong" color="warning">
          {t('map.unplaced.button', { count })}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  frame: { borderRadius: RADIUS.round, backgroundColor: colors.surface, boxShadow: shadow },
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
  },
}));
