import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountSection } from '@/components/account/AccountSection';
import { DeviceImportRow } from '@/components/deviceContacts/DeviceImportRow';
import { WriteBackSettingRow } from '@/components/deviceContacts/WriteBackSettingRow';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { WorkspaceSection } from '@/components/workspaces/WorkspaceSection';
import { useI18n } from '@/context/I18nContext';

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  return (
    <Screen kind="more" title={t('navigation.Settings')}>
      <ScreenBody>
        <AccountSection />
        <WorkspaceSection />
        <Section title={t('settings.sections.data')}>
          <ListGroup>
            <SyncSettingsRow />
            <ListRow
              title={t('fileImport.title')}
              subtitle={t('fileImport.hint')}
              icon="swap-vertical-outline"
              hasChevron
              onPress={() => navigate('ImportExport')}
            />
            <ListRow
              title={t('settings.deleted.title')}
              icon="trash-outline"
              hasChevron
              onPress={() => navigate('RecentlyDeleted')}
            />
          </ListGroup>
        </Section>
        <DisplaySettings />
        <Section title={t('today.reminders.title')}>
          <ReminderSettings />
        </Section>
        <Section title={t('deviceContacts.title')}>
          <ListGroup>
            <DeviceImportRow />
            <WriteBackSettingRow />
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            title={t('settings.about.title')}
            icon="information-circle-outline"
            hasChevron
            onPress={() => navigate('About')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
