import type { ReactNode } from 'react';
import { AddButton } from '@/components/ui/AddButton';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';

/** The round add button with a menu of the records that a user can create. */
export function QuickAddButton({ isInHeader }: { isInHeader?: boolean }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const label = t('activities.quickAdd');

  return (
    <Menu
      items={[
        {
          label: t('contacts.form.newTitle'),
          icon: 'person-add-outline',
          onPress: () => inspector.openPanel('ContactForm', {}),
        },
        {
          label: t('deals.new'),
          icon: 'briefcase-outline',
          onPress: () => inspector.openPanel('DealForm', {}),
        },
        {
          label: t('activities.log'),
          icon: 'create-outline',
          onPress: () => inspector.openPanel('ActivityForm', {}),
        },
      ]}
      renderAnchor={(openMenu) =>
        isInHeader ? (
          <IconButton
            icon="add"
            label={label}
            color="onPrimary"
            background="primary"
            onPress={openMenu}
          />
        ) : (
          <AddButton label={label} onPress={openMenu} />
        )
      }
    />
  );
}
