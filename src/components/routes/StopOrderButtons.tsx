import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';

interface Props {
  index: number;
  stopCount: number;
  onMove: (targetIndex: number) => void;
}

export function StopOrderButtons({ index, stopCount, onMove }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <Row align="stretch" wrap>
      <Button
        label={t('routes.stop.moveUp')}
        icon="arrow-up"
        variant="outlined"
        disabled={index === 0}
        fill
        onPress={() => onMove(index - 1)}
      />
      <Button
        label={t('routes.stop.moveDown')}
        icon="arrow-down"
        variant="outlined"
        disabled={index === stopCount - 1}
        fill
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
