import type { ReactNode } from 'react';
import { object, string } from 'yup';
import { RequestField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus } from '@/components/account/RequestForm';
import { CurrencyField } from '@/components/deals/CurrencyField';
import { Banner } from '@/components/ui/Banner';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { normalizeText } from '@/domain/text';
import { useSession } from '@/hooks/useSession';
import { useDeleteWorkspace, useUpdateWorkspace } from '@/hooks/useWorkspaceManagement';
import { getDeviceCurrency, useCreateWorkspace, useJoinWorkspace } from '@/hooks/useWorkspaces';

interface Props {
  onClose: () => void;
}

export function CreateWorkspaceSheet({ onClose }: Props): ReactNode {
  const { t } = useI18n();
  const createWorkspace = useCreateWorkspace();
  return (
    <RequestForm
      initialValues={{ name: '', currency: getDeviceCurrency() }}
      validationSchema={buildAccountFormSchema(t, ['name'])}
      onSubmit={createWorkspace.mutateAsync}
    >
      {({ values, setFieldValue }) => (
        <FormSheet
          title={t('workspaces.create.action')}
          submitLabel={t('workspaces.create.submit')}
          onClose={onClose}
        >
          <RequestField name="name" label={t('workspaces.fields.name')} autoFocus />
          <CurrencyField
            label={t('workspaces.fields.currency')}
            value={values.currency}
            onChange={(currency) => setFieldValue('currency', currency)}
          />
          <RequestStatus />
        </FormSheet>
      )}
    </RequestForm>
  );
}

export function JoinWorkspaceSheet({ code = '', onClose }: Props & { code?: string }): ReactNode {
  const { t } = useI18n();
  const { account } = useSession();
  const joinWorkspace = useJoinWorkspace();
  return (
    <RequestForm
      initialValues={{ code }}
      validationSchema={buildAccountFormSchema(t, ['code'])}
      onSubmit={joinWorkspace.mutateAsync}
      onSuccess={onClose}
    >
      <FormSheet
        title={t('workspaces.join.action')}
        submitLabel={t('workspaces.join.submit')}
        onClose={onClose}
      >
        {account && (
          <Text color="textMuted">
            {t('workspaces.join.explanation', { email: account.email })}
          </Text>
        )}
        <RequestField
          name="code"
          label={t('workspaces.join.code')}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoFocus={code === ''}
        />
        <RequestStatus />
      </FormSheet>
    </RequestForm>
  );
}

export function RenameWorkspaceSheet({ onClose }: Props): ReactNode {
  const { t } = useI18n();
  const workspace = useWorkspace();
  const updateWorkspace = useUpdateWorkspace();
  return (
    <RequestForm
      initialValues={{ name: workspace.name }}
      validationSchema={buildAccountFormSchema(t, ['name'])}
      onSubmit={({ name }) => updateWorkspace.mutateAsync({ name: name.trim() })}
      onSuccess={onClose}
    >
      <FormSheet title={t('workspaces.settings.rename')} onClose={onClose}>
        <RequestField name="name" label={t('workspaces.fields.name')} autoFocus />
        <RequestStatus worksOffline={workspace.isSolo} />
      </FormSheet>
    </RequestForm>
  );
}

export function DeleteWorkspaceSheet({ onClose }: Props): ReactNode {
  const { t } = useI18n();
  const { name, isSolo } = useWorkspace();
  const deleteWorkspace = useDeleteWorkspace();
  const instruction = t('workspaces.deletion.nameHint', { workspace: name });
  const matchesName = (text = ''): boolean => normalizeText(text.trim()) === normalizeText(name);
  return (
    <RequestForm
      initialValues={{ name: '' }}
      validationSchema={object({
        name: string().test({ message: () => instruction, test: matchesName }),
      })}
      onSubmit={() => deleteWorkspace.mutateAsync()}
    >
      <FormSheet
        title={t('workspaces.deletion.action')}
        submitLabel={t('common.delete')}
        isDestructive
        onClose={onClose}
      >
        <Banner
          icon="warning-outline"
          tone="error"
          message={t(isSolo ? 'workspaces.deletion.soloWarning' : 'workspaces.deletion.warning')}
        />
        <RequestField name="name" label={t('workspaces.fields.name')} hint={instruction} />
        <RequestStatus worksOffline={isSolo} />
      </FormSheet>
    </RequestForm>
  );
}
