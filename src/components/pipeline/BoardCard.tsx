import { noop } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useDealSelection } from '@/hooks/useDealSelection';
import { BoardCardContent, type BoardCardProps } from './BoardCardContent';
import { MAX_TAP_DURATION_MS, useCardDrag } from './useCardDrag';

/** A tap opens the deal. While it is dragged, the card is an outline of its former position. */
export const BoardCard = memo(function BoardCard({ deal, today }: BoardCardProps): ReactNode {
  const styles = useStyles();
  const { isSelected, openDeal } = useDealSelection(deal.id);
  const { gesture, isDragged } = useCardDrag(deal);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {isDragged && <View style={styles.placeholder} />}
        <Touchable
          onPress={openDeal}
          // A handled long press suppresses onPress, so the end of a drag does not open the deal.
          onLongPress={noop}
          delayLongPress={MAX_TAP_DURATION_MS}
          style={[styles.touchTarget, isDragged && styles.hidden]}
        >
          <Card isSelected={isSelected}>
            <BoardCardContent deal={deal} today={today} />
          </Card>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { borderRadius: RADIUS.card },
  placeholder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
  },
  hidden: { opacity: 0 },
}));
