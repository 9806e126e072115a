import type { ComponentProps, ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { IconButton } from './IconButton';
import { Menu } from './Menu';

export function OverflowMenu({ items }: Pick<ComponentProps<typeof Menu>, 'items'>): ReactNode {
  const { t } = useI18n();
  return (
    <Menu
      items={items}
      renderAnchor={(openMenu) => (
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openMenu} />
      )}
    />
  );
}
