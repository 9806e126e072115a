import { delay } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorName } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import { type FollowUp, formatFollowUpTitle } from '@/domain/activities/followUps';
import { useFollowUpActions } from '@/hooks/useFollowUpActions';
import { playSelectionHaptic } from '@/services/device/haptics';

/** Keeps the row in place, so the second half of a double tap cannot complete the next row. */
const COMPLETION_DELAY_MS = 350;

interface Props {
  followUp: FollowUp;
  color: ColorName;
}

export function CompleteFollowUpButton({ followUp, color }: Props): ReactNode {
  const { t } = useI18n();
  const { completeFollowUp } = useFollowUpActions(followUp);
  // An id instead of a flag, because a virtualized list reuses this component for other rows.
  const [checkedId, setCheckedId] = useState<string | null>(null);
  const isChecked = checkedId === followUp.id;

  async function checkFollowUp(): Promise<void> {
    playSelectionHaptic();
    setCheckedId(followUp.id);
    await delay(COMPLETION_DELAY_MS);
    await completeFollowUp();
    setCheckedId(null);
  }

  return (
    <IconButton
      icon={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      label={t('activities.followUp.complete', { title: formatFollowUpTitle(t, followUp) })}
      color={isChecked ? 'success' : color}
      background={null}
      onPress={() => !isChecked && checkFollowUp()}
    />
  );
}
