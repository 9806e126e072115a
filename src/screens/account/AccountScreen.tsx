import { type ReactNode, useState } from 'react';
import {
  ChangePasswordSheet,
  DeleteAccountSheet,
  ProfileSheet,
} from '@/components/account/AccountSheets';
import { ConnectionBanner } from '@/components/account/ConnectionBanner';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Account } from '@/domain/accounts/account';
import { useSignOut } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';

export function AccountScreen(): ReactNode {
  const { t } = useI18n();
  const { account } = useSession();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  if (!account) {
    return null;
  }
  return (
    <Screen kind="detail" title={t('account.title')}>
      <ScreenBody>
        <ConnectionBanner offlineMessage={t('account.changesOffline')} />
        <ProfileCard account={account} />
        <ListGroup>
          <ListRow
            icon="person-outline"
            title={t('account.editName')}
            hasChevron
            onPress={() => setSheet('profile')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('account.password.action')}
            hasChevron
            onPress={() => setSheet('password')}
          />
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut.action')}
            onPress={signOut.mutate}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="trash-outline"
            title={t('account.deletion.action')}
            isDestructive
            onPress={() => setSheet('delete')}
          />
        </ListGroup>
      </ScreenBody>
      {sheet === 'profile' && <ProfileSheet name={account.name} onClose={closeSheet} />}
      {sheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

function ProfileCard({ account }: { account: Account }): ReactNode {
  return (
    <Card style={{ alignItems: 'center', gap: 12, padding: 24 }}>
      <Avatar name={account.name} size={72} />
      <Column style={{ alignSelf: 'stretch' }}>
        <Text variant="title" align="center">
          {account.name}
        </Text>
        <Text color="textMuted" align="center">
          {account.email}
        </Text>
      </Column>
    </Card>
  );
}
