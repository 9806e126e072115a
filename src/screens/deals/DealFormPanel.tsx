import { type ReactNode, useState } from 'react';
import { DealFormFields } from '@/components/deals/DealFormFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { Form } from '@/components/ui/Form';
import { FormPanel } from '@/components/ui/FormPanel';
import { Panel, PanelLoader } from '@/components/ui/Panel';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Deal } from '@/domain/deals/deal';
import {
  buildDealFormSchema,
  type DealFormValues,
  fromDealFormValues,
  toDealFormValues,
} from '@/domain/deals/dealForm';
import { getDecimalSeparator } from '@/domain/money/parseAmount';
import { pickChangedFields } from '@/domain/records';
import type { Stage } from '@/domain/stages/stage';
import { useCreateDeal, useUpdateDeal } from '@/hooks/useDeals';
import { useStages } from '@/hooks/useStages';
import { buildDealFields } from '@/services/database/repositories/deals';

interface Props {
  /** The deal to edit. Without it, the form creates one for `contactId` in `stageId`. */
  deal?: Deal;
  contactId?: string;
  stageId?: string;
}

export function DealFormPanel(props: Props): ReactNode {
  const { t } = useI18n();
  return (
    <PanelLoader query={useStages()} notFoundTitle={t('errors.loadFailed')}>
      {(stages) =>
        stages.length > 0 ? (
          <DealForm {...props} stages={stages} />
        ) : (
          // A workspace that this device has just joined has no stages before its first sync.
          <Panel title={t('deals.new')}>
            <EmptyState
              icon="albums-outline"
              title={t('stages.notSynced.title')}
              message={t('stages.notSynced.message')}
            />
          </Panel>
        )
      }
    </PanelLoader>
  );
}

function DealForm({
  deal,
  contactId = '',
  stageId,
  stages,
}: Props & { stages: Stage[] }): ReactNode {
  const { t, locale } = useI18n();
  const inspector = useInspector();
  const store = useWorkspaceStore();
  const { currency } = useWorkspace();
  const createDeal = useCreateDeal();
  const updateDeal = useUpdateDeal();
  const separator = getDecimalSeparator(locale);
  const [initialValues] = useState(() =>
    toDealFormValues(
      deal ?? buildDealFields(store, stages, { title: '', contactId, stageId, currency }),
      separator,
    ),
  );

  async function submitForm(values: DealFormValues): Promise<void> {
    const details = fromDealFormValues(values, separator);
    if (deal) {
      // Only edited fields are written, so a teammate's change that synced meanwhile survives.
      const changes = pickChangedFields(fromDealFormValues(initialValues, separator), details);
      await updateDeal.mutateAsync({ id: deal.id, changes, originalTagIds: initialValues.tagIds });
      inspector.popPanel();
    } else {
      const newDeal = await createDeal.mutateAsync(details);
      inspector.replacePanel('Deal', { dealId: newDeal.id });
    }
    showToast(t('deals.form.saved'));
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={buildDealFormSchema(t, separator)}
      onSubmit={submitForm}
    >
      <FormPanel title={t(deal ? 'deals.form.editTitle' : 'deals.new')}>
        <DealFormFields stages={stages} status={deal?.status ?? 'open'} />
      </FormPanel>
    </Form>
  );
}
