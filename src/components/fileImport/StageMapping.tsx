import { type ReactNode, useState } from 'react';
import { DealStatusPill } from '@/components/deals/DealStatusPill';
import { toStageOption } from '@/components/stages/StageField';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { getTargetStatus } from '@/domain/fileImport/records/stageMapping';
import { useStages } from '@/hooks/useStages';
import type { PreviewProps } from './previewProps';

/** A column with more distinct values than this does not hold stages. */
const MAX_STAGE_NAME_COUNT = 50;

export function StageMapping({ preview, choices, onChange }: PreviewProps): ReactNode {
  const { t } = useI18n();
  const stages = useStages().data ?? [];
  const [editedName, setEditedName] = useState<string | null>(null);
  const stageTargets = preview.dealFormats?.stageTargets;
  if (!stageTargets?.size) {
    return null;
  }

  const outcomeOptions = (['won', 'lost'] as const).map((value) => ({
    value,
    label: t(`deals.status.${value}`),
  }));
  return (
    <Section title={t('fileImport.preview.stages')}>
      <ListGroup>
        {[...stageTargets].slice(0, MAX_STAGE_NAME_COUNT).map(([name, target]) => (
          <ListRow
            key={name}
            title={name}
            value={<DealStatusPill deal={{ stageId: target, status: getTargetStatus(target) }} />}
            hasChevron
            onPress={() => setEditedName(name)}
          />
        ))}
      </ListGroup>
      {editedName !== null && (
        <OptionSheet
          title={editedName}
          options={[...stages.map(toStageOption), ...outcomeOptions]}
          value={stageTargets.get(editedName) ?? null}
          onSelect={(target) =>
            onChange({ stageTargets: [...(choices.stageTargets ?? []), [editedName, target]] })
          }
          onClose={() => setEditedName(null)}
        />
      )}
    </Section>
  );
}
