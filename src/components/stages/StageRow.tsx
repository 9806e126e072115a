import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { ColorDot } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { Stage } from '@/domain/stages/stage';
import { joinNonEmpty } from '@/domain/text';

interface Props {
  stage: Stage;
  dealCount: number;
  onPress?: () => void;
}

export function StageRow({ stage, dealCount, onPress }: Props): ReactNode {
  const { t, formatPercent } = useI18n();
  return (
    <ListRow
      title={stage.name}
      subtitle={joinNonEmpty([
        t('deals.probability', { percent: formatPercent(stage.defaultProbability) }),
        t('deals.count', { count: dealCount }),
      ])}
      leading={<ColorDot color={stage.color} size={14} />}
      onPress={onPress}
    />
  );
}

interface EditableProps extends Omit<Props, 'onPress'> {
  onEdit: () => void;
  onDelete: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

export function EditableStageRow({ stage, dealCount, ...actions }: EditableProps): ReactNode {
  const { t } = useI18n();
  const { onEdit, onDelete, onMoveUp, onMoveDown } = actions;
  return (
    <Card style={styles.card}>
      <Sortable.Handle>
        <Column
          role="img"
          aria-label={t('stages.dragHandle', { name: stage.name })}
          align="center"
          justify="center"
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" size={22} color="textMuted" />
        </Column>
      </Sortable.Handle>
      <Column fill>
        <StageRow stage={stage} dealCount={dealCount} onPress={onEdit} />
      </Column>
      <Menu
        items={[
          { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
          onMoveUp && { label: t('stages.moveUp'), icon: 'arrow-up', onPress: onMoveUp },
          onMoveDown && { label: t('stages.moveDown'), icon: 'arrow-down', onPress: onMoveDown },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('stages.actions', { name: stage.name })}
            background={null}
            onPress={openMenu}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
