import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useI18n } from '@/context/I18nContext';
import {
  CONTACT_SORT_ORDERS,
  type ContactSortOrder,
} from '@/services/database/repositories/contactList';

interface Props {
  value: ContactSortOrder;
  onChange: (sortOrder: ContactSortOrder) => void;
}

export function ContactSortMenu({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <Menu
      items={CONTACT_SORT_ORDERS.map((sortOrder) => ({
        label: t(`contacts.sort.${sortOrder}`),
        isSelected: sortOrder === value,
        onPress: () => onChange(sortOrder),
      }))}
      renderAnchor={(openMenu) => (
        <IconButton
          icon="swap-vertical"
          label={t('contacts.sort.title')}
          background="surface"
          onPress={openMenu}
        />
      )}
    />
  );
}
