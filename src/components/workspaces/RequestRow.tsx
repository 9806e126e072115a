import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { RequestMutation } from '@/hooks/useAccountMutation';

interface RowProps extends ComponentProps<typeof ListRow> {
  request: RequestMutation;
}

/** A row that sends `request`, and cannot be pressed again while it runs. */
export function RequestRow({ request, ...row }: RowProps): ReactNode {
  return request.isPending ? (
    <ListRow {...row} hasChevron={false} trailing={<RowSpinner />} />
  ) : (
    <ListRow {...row} onPress={request.mutate} />
  );
}

interface MenuProps {
  /** The person or address in the row. */
  name: string;
  items: MenuItem[];
  isPending: boolean;
}

/** The menu at the end of a row, replaced by a spinner while one of its requests runs. */
export function RequestMenu({ name, items, isPending }: MenuProps): ReactNode {
  const { t } = useI18n();
  return isPending ? (
    <RowSpinner />
  ) : (
    <Menu
      items={items}
      renderAnchor={(openMenu) => (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('workspaces.members.actions', { name })}
          onPress={openMenu}
        />
      )}
    />
  );
}

function RowSpinner(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={{ width: TOUCH_TARGET }}
    />
  );
}
