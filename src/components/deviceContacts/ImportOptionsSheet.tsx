import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { LINKED_FIELDS, type LinkedField } from '@/domain/deviceContacts/deviceLink';

interface Props {
  contactCount: number;
  initialMasterFields: LinkedField[];
  onImport: (appMasterFields: LinkedField[]) => void;
  onClose: () => void;
}

export function ImportOptionsSheet({
  contactCount,
  initialMasterFields,
  onImport,
  onClose,
}: Props): ReactNode {
  const { t } = useI18n();
  const workspace = useWorkspace();
  const [masterFields, setMasterFields] = useState(initialMasterFields);
  return (
    <Sheet
      title={t('deviceContacts.options.title', { count: contactCount })}
      onClose={onClose}
      footer={
        <Button
          label={t('deviceContacts.options.confirm')}
          fill
          onPress={() => onImport(masterFields)}
        />
      }
    >
      <SheetBody>
        {!workspace.isSolo && (
          <Banner
            icon="people-outline"
            tone="warning"
            message={t('deviceContacts.options.teamNotice', { workspace: workspace.name })}
          />
        )}
        <Section title={t('deviceContacts.options.masterTitle')}>
          <ListGroup>
            {LINKED_FIELDS.map((field) => (
              <SwitchRow
                key={field}
                title={t(`deviceContacts.fields.${field}`)}
                value={masterFields.includes(field)}
                onChange={() => setMasterFields(xor(masterFields, [field]))}
              />
            ))}
          </ListGroup>
          <Text variant="secondary" color="textMuted">
            {t('deviceContacts.options.masterMessage')}
          </Text>
        </Section>
      </SheetBody>
    </Sheet>
  );
}
