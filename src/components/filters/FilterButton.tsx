import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { countActiveCriteria } from '@/domain/filters/recordFilter';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';

interface Props extends Omit<FilterSheetProps, 'onClose'> {
  /** False shows only the icon. */
  hasLabel?: boolean;
  isFloating?: boolean;
}

export function FilterButton({ hasLabel, isFloating, ...props }: Props): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const count = countActiveCriteria(props.filter);
  const isActive = count > 0;
  const title = t('map.filters.title');
  const action = {
    label: isActive ? t('map.filters.withCount', { label: title, count }) : title,
    icon: isActive ? 'funnel' : 'funnel-outline',
    onPress: () => setIsOpen(true),
  } as const;

  return (
    <>
      {hasLabel ? (
        <Button {...action} variant={isActive ? 'tonal' : 'outlined'} />
      ) : (
        <IconButton
          {...action}
          color={isActive ? 'onPrimary' : 'text'}
          background={isActive ? 'primary' : 'surface'}
          isFloating={isFloating}
        />
      )}
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
