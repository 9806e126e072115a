import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GeocodeProgressCard } from '@/components/fileImport/GeocodeProgressCard';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useLinkedGeocodeProgress } from '@/hooks/useAddressBook';
import type { DeviceImportSummary } from '@/services/deviceContacts/importDeviceContacts';
import { ImportStep } from './ImportStep';

const COUNTERS = [
  { name: 'createdCount', icon: 'person-add-outline' },
  { name: 'matchedCount', icon: 'git-merge-outline' },
  { name: 'refreshedCount', icon: 'refresh-outline' },
  { name: 'unchangedCount', icon: 'checkmark-outline' },
] as const;

export function DeviceImportResult({ summary }: { summary: DeviceImportSummary }): ReactNode {
  const { t, formatNumber } = useI18n();
  const navigation = useNavigation();
  const geocodeProgress = useLinkedGeocodeProgress().data;
  const openTab = (screen: 'Contacts' | 'Map'): void =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <ImportStep
      icon="checkmark"
      tone="success"
      title={t('deviceContacts.summary.title')}
      message={t('deviceContacts.summary.message')}
    >
      <ListGroup>
        {COUNTERS.filter(({ name }) => summary[name] > 0).map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deviceContacts.summary.${name}`)}
            trailing={<Text variant="bodyStrong">{formatNumber(summary[name])}</Text>}
          />
        ))}
      </ListGroup>
      {geocodeProgress && <GeocodeProgressCard {...geocodeProgress} />}
      <Row align="stretch" wrap>
        <Button
          label={t('deviceContacts.summary.showContacts')}
          variant="outlined"
          fill
          onPress={() => openTab('Contacts')}
        />
        <Button
          label={t('deviceContacts.summary.showMap')}
          icon="map-outline"
          fill
          onPress={() => openTab('Map')}
        />
      </Row>
    </ImportStep>
  );
}
