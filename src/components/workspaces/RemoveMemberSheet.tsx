import type { ReactNode } from 'react';
import { RequestForm, RequestStatus } from '@/components/account/RequestForm';
import { FormSheet } from '@/components/ui/FormSheet';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Member } from '@/domain/workspaces/workspace';
import { useRemoveMember } from '@/hooks/useWorkspaceManagement';
import { useOwnerOptions } from './OwnerField';

interface Props {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberSheet({ member: { userId, name }, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const { ownerId } = useWorkspace();
  const removeMember = useRemoveMember();
  const assigneeOptions = useOwnerOptions().filter((option) => option.value !== userId);
  return (
    <RequestForm
      initialValues={{ reassignTo: ownerId }}
      onSubmit={async ({ reassignTo }) => {
        await removeMember.mutateAsync({ userId, reassignTo });
        showToast(t('workspaces.members.removed', { name }));
      }}
      onSuccess={onClose}
    >
      {({ values, setFieldValue }) => (
        <FormSheet
          title={t('workspaces.members.removeTitle', { name })}
          submitLabel={t('common.remove')}
          isDestructive
          onClose={onClose}
        >
          <Text color="textMuted">{t('workspaces.members.removeWarning')}</Text>
          <SelectField
            label={t('workspaces.members.reassignTo')}
            options={assigneeOptions}
            value={values.reassignTo}
            onChange={(reassignTo) => setFieldValue('reassignTo', reassignTo)}
          />
          <RequestStatus />
        </FormSheet>
      )}
    </RequestForm>
  );
}
