import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BoardCardContent, type BoardCardProps } from './BoardCardContent';
import { useCardDrag } from './useCardDrag';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { useDealSelection } from '@/hooks/useDealSelection';

/** A tap opens the deal. While it is dragged, the card is an outline of its former position. */
export const BoardCard = memo(function BoardCard({ deal, today }: BoardCardProps): ReactNode {
  const styles = useStyles();
  const { isSelected, openDeal } = useDealSelection(deal.id);
  const { gesture, isDragged } = useCardDrag(deal);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Card isSelected={isSelected} style={isDragged && styles.placeholder} onPress={openDeal}>
          <View style={isDragged && styles.hidden}>
            <BoardCardContent deal={deal} today={today} />
          </View>
        </Card>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    borderStyle: 'dashed',
    borderColor: colors.navigationInactive,
    backgroundColor: 'transparent',
  },
  hidden: { opacity: 0 },
}));
