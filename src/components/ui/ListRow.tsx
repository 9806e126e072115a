import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useLayout } from '@/hooks/useLayout';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** The current value of a setting, on the right or, with large text, below the title. */
  value?: ReactNode;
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
  const { hasLargeText } = useLayout();
  const valueView = value ? (
    <View style={hasLargeText ? styles.valueBelow : styles.valueBeside}>
      {typeof value === 'string' ? (
        <Text color="textMuted" align={hasLargeText ? 'left' : 'right'}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  ) : null;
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
        {hasLargeText && valueView}
      </Column>
      {!hasLargeText && valueView}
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
  valueBeside: { maxWidth: '50%' },
  valueBelow: { alignItems: 'flex-start' },
  group: { padding: 0, overflow: 'hidden' },
  divider: { marginLeft: 16 },
});
