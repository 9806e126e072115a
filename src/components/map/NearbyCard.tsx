import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StagePill } from '@/components/stages/StagePill';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { calculateDistanceMeters, type Coordinates } from '@/domain/geo/coordinates';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { useTargetStop } from '@/hooks/useTargetRoute';
import type { NearbyContact } from '@/services/database/repositories/nearbyContacts';

interface Props {
  contact: NearbyContact;
  center: Coordinates;
}

export function NearbyCard({ contact, center }: Props): ReactNode {
  const { t, formatDistance } = useI18n();
  const inspector = useInspector();
  // A toast would cover the next rows on a phone, so the button itself confirms an addition.
  const { stop, addStop, removeStop } = useTargetStop(contact.id, { showsSuccessToast: false });
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? 2 : 1;
  const stagePill = <StagePill stageId={contact.stageId} />;
  const name = formatContactName(contact);
  const distance = formatDistance(calculateDistanceMeters(center, contact));
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => inspector.pushPanel('Contact', { contactId: contact.id })}
        style={styles.contact}
      >
        <Row>
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={maxLineCount}>
              {name}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={maxLineCount}>
              {joinNonEmpty([distance, getSecondaryName(contact)])}
            </Text>
            {hasLargeText && <Row>{stagePill}</Row>}
          </Column>
          {!hasLargeText && stagePill}
        </Row>
      </Touchable>
      <IconButton
        icon={stop ? 'checkmark-circle' : 'add-circle-outline'}
        label={t(stop ? 'map.nearby.removeFromRoute' : 'map.nearby.addToRoute', { name })}
        color="primary"
        background={null}
        disabled={stop && stop.status !== 'pending'}
        onPress={stop ? removeStop : addStop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: 4,
    overflow: 'hidden',
  },
  contact: { flex: 1, padding: 12, paddingRight: 4 },
});
