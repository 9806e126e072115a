import type { ReactNode } from 'react';
import { formatFollowUpTitle } from './followUpText';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorName } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import type { FollowUp } from '@/domain/activities/followUps';
import { useFollowUpActions } from '@/hooks/useFollowUpActions';

interface Props {
  followUp: FollowUp;
  color: ColorName;
}

export function CompleteFollowUpButton({ followUp, color }: Props): ReactNode {
  const { t } = useI18n();
  const { completeFollowUp } = useFollowUpActions(followUp);
  return (
    <IconButton
      icon="ellipse-outline"
      label={t('activities.followUp.complete', { title: formatFollowUpTitle(t, followUp) })}
      color={color}
      background={null}
      onPress={completeFollowUp}
    />
  );
}
