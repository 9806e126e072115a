import { type ReactNode, useState } from 'react';
import { ContactOverview } from '@/components/duplicates/ContactOverview';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Panel, PanelBody, PanelLoader } from '@/components/ui/Panel';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import {
  buildMergedFields,
  listMergeConflicts,
  type MergeField,
} from '@/domain/duplicates/mergeRules';
import { useMergeContacts, useMergePreview } from '@/hooks/useDuplicates';
import type { MergePreview } from '@/services/database/repositories/contactMerges';

interface Props {
  originalId: string;
  duplicateId: string;
}

export function MergeContactsPanel({ originalId, duplicateId }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const previewQuery = useMergePreview(originalId, duplicateId);
  const mergeContacts = useMergeContacts();
  return (
    <PanelLoader query={previewQuery} notFoundTitle={t('duplicates.merge.notFound')}>
      {(preview) => (
        <MergeForm
          key={preview.target.id}
          preview={preview}
          isMerging={mergeContacts.isPending}
          onMerge={(sourceFields) =>
            mergeContacts.mutate(
              { targetId: preview.target.id, sourceId: preview.source.id, sourceFields },
              { onSuccess: inspector.popPanel },
            )
          }
        />
      )}
    </PanelLoader>
  );
}

interface MergeFormProps {
  preview: MergePreview;
  isMerging: boolean;
  onMerge: (sourceFields: MergeField[]) => void;
}

function MergeForm({ preview, isMerging, onMerge }: MergeFormProps): ReactNode {
  const { t } = useI18n();
  const [choices, setChoices] = useState<Partial<Record<MergeField, 'target' | 'source'>>>({});
  const { target, source, teammateRouteCount } = preview;
  const conflicts = listMergeConflicts(target, source);
  const sourceFields = conflicts
    .map((conflict) => conflict.field)
    .filter((field) => choices[field] === 'source');
  return (
    <Panel
      title={t('duplicates.merge.title')}
      footer={
        <Button
          label={t('duplicates.merge.confirm')}
          icon="git-merge-outline"
          fill
          isLoading={isMerging}
          onPress={() => onMerge(sourceFields)}
        />
      }
    >
      <PanelBody>
        {conflicts.length > 0 && <Text color="textMuted">{t('duplicates.merge.conflict')}</Text>}
        {conflicts.map(({ field, targetValue, sourceValue }) => (
          <RadioGroup
            key={field}
            title={t(field === 'name' ? 'duplicates.merge.name' : `contacts.form.${field}`)}
            options={[
              { value: 'target', label: targetValue },
              { value: 'source', label: sourceValue },
            ]}
            value={choices[field] ?? 'target'}
            onChange={(choice) => setChoices({ ...choices, [field]: choice })}
          />
        ))}
        <Section title={t('duplicates.merge.result')}>
          <Card isSelected>
            <ContactOverview contact={buildMergedFields(target, source, sourceFields)} />
          </Card>
          <Text variant="secondary" color="textMuted">
            {t('duplicates.merge.records')}
          </Text>
        </Section>
        {teammateRouteCount > 0 && (
          <Banner
            icon="alert-circle"
            tone="warning"
            message={t('duplicates.merge.teammateRoutes', { count: teammateRouteCount })}
          />
        )}
      </PanelBody>
    </Panel>
  );
}
