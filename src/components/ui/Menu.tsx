import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { Action } from './Button';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { calculateMenuPosition } from './menuPosition';
import { Overlay } from './Overlay';

export interface MenuItem extends Action {
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface Props {
  /** A falsy entry is skipped, so items can be conditional. */
  items: (MenuItem | false | null | undefined)[];
  style?: StyleProp<ViewStyle>;
  renderAnchor: (openMenu: () => void) => ReactNode;
}

export function Menu({ items, style, renderAnchor }: Props): ReactNode {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle | null>(null);
  // An item that appears in an open menu goes last, so that none moves under the user's finger.
  const [initialItems, setInitialItems] = useState(items);
  const orderedItems = compact([
    ...items.filter((_, index) => initialItems[index]),
    ...items.filter((_, index) => !initialItems[index]),
  ]);

  function openMenu(): void {
    setInitialItems(items);
    anchorView?.measure((_x, _y, width, height, x, y) => setAnchorFrame({ x, y, width, height }));
  }

  return (
    <View ref={setAnchorView} collapsable={false} style={style}>
      {renderAnchor(openMenu)}
      {anchorFrame && (
        <Overlay isDimmed={false} onClose={() => setAnchorFrame(null)}>
          <View style={[styles.menu, calculateMenuPosition(anchorFrame, windowSize)]}>
            <ScrollView role="menu" style={styles.items}>
              {orderedItems.map((item, index) => (
                <ListRow
                  key={index}
                  role="menuitem"
                  title={item.label}
                  icon={item.icon}
                  isDestructive={item.isDestructive}
                  trailing={item.isSelected && <Icon name="checkmark" color="primary" />}
                  onPress={() => {
                    setAnchorFrame(null);
                    item.onPress();
                  }}
                />
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  menu: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  items: { borderRadius: RADIUS.card },
}));
