import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import { useSession } from '@/hooks/useSession';

/** Leads to the account, or to sign-in when there is none. */
export function AccountRow(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { account } = useSession();
  return account ? (
    <ListRow
      leading={<Avatar name={account.name} />}
      title={account.name}
      subtitle={account.email}
      hasChevron
      onPress={() => navigation.navigate('Account')}
    />
  ) : (
    <ListRow
      leading={<IconBadge icon="person-outline" size={40} />}
      title={t('account.signedOut.title')}
      subtitle={t('account.signedOut.subtitle')}
      hasChevron
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
