import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  note?: string;
  onPress?: () => void;
}

/** One fact about the record in an inspector. */
export function DetailRow({ icon, label, note, onPress }: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={18} color="textMuted" />
      <Column fill>
        <Text>{label}</Text>
        {note ? (
          <Text variant="secondary" color="textMuted">
            {note}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});
