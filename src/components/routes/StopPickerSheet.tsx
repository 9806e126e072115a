import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';

interface Props {
  onAdd: (contactIds: string[]) => void;
  onClose: () => void;
}

export function StopPickerSheet({ onAdd, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const [contactIds, setContactIds] = useState<string[]>([]);
  const count = contactIds.length;
  return (
    <ContactPickerSheet
      title={t('routes.editor.chooseStops')}
      checkedIds={contactIds}
      footer={
        <Button
          label={count > 0 ? t('routes.editor.addStops', { count }) : t('common.add')}
          disabled={count === 0}
          fill
          onPress={() => {
            onClose();
            onAdd(contactIds);
          }}
        />
      }
      onSelect={({ id }) => setContactIds((ids) => xor(ids, [id]))}
      onClose={onClose}
    />
  );
}
