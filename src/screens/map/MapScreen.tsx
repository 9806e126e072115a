import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NoContactsState } from '@/components/contacts/NoContactsState';
import { MapSearch } from '@/components/map/MapSearch';
import { PinMap } from '@/components/map/PinMap';
import { PlacementBar } from '@/components/map/PinPlacement';
import { UnplacedButton } from '@/components/map/UnplacedButton';
import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useMapState } from '@/context/MapStateContext';
import type { PinRecord } from '@/domain/map/pins';
import { useContactCount } from '@/hooks/useContacts';
import { useLayout } from '@/hooks/useLayout';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapInsets } from '@/hooks/useMapInsets';
import { usePinRecords } from '@/hooks/usePinRecords';
import { useLocateUser } from '@/hooks/useUserLocation';

const NO_RECORDS: PinRecord[] = [];
const SEARCH_BAR_HEIGHT = 64;

export function MapScreen(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const inspector = useInspector();
  const insets = useMapInsets();
  const { data: records = NO_RECORDS, isError, refetch } = usePinRecords();
  const camera = useMapCamera(records);
  const locateUser = useLocateUser();
  const placement = useMapState('placement');
  const isEmpty = useContactCount().data === 0;

  function showUserLocation(): void {
    locateUser.mutate(undefined, {
      onSuccess: (position) => position && camera.zoomToPoint(position),
    });
  }

  return (
    <Column fill style={!isPhone && styles.tabletFrame}>
      <PinMap
        records={records}
        camera={camera}
        padding={{ ...insets, top: insets.top + SEARCH_BAR_HEIGHT }}
      />
      <Column justify="center" style={[styles.layer, insets]}>
        {(isError || isEmpty) && (
          <Card isFloating style={styles.message}>
            {isError ? <ErrorState onRetry={refetch} /> : <NoContactsState />}
          </Card>
        )}
      </Column>
      <Column gap={12} justify="flex-end" align="flex-end" style={[styles.layer, insets]}>
        <IconButton
          icon="locate-outline"
          label={t('map.location.locateMe')}
          background="surface"
          isFloating
          disabled={locateUser.isPending}
          onPress={showUserLocation}
        />
        {placement && (
          <PlacementBar {...placement} coordinates={placement.coordinates ?? camera.viewport} />
        )}
        {!placement && !isEmpty && (
          <AddButton
            label={t('contacts.add')}
            onPress={() => inspector.openPanel('ContactForm', {})}
          />
        )}
      </Column>
      <Row wrap align="flex-start" justify="space-between" style={[styles.layer, insets]}>
        <MapSearch />
        <UnplacedButton />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tabletFrame: { overflow: 'hidden', borderRadius: RADIUS.panel },
  layer: { position: 'absolute', left: 0, padding: 16, pointerEvents: 'box-none' },
  message: { alignSelf: 'center', borderRadius: RADIUS.panel },
});
