import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown on the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive,
  onPress,
  ...props
}: Props): ReactNode {
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <Column fill>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of `ListRow`s with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  value: { maxWidth: '50%' },
  group: { padding: 0, overflow: 'hidden' },
  divider: { marginLeft: 16 },
});
