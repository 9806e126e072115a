import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { LinkedField } from '@/domain/deviceContacts/deviceLink';
import type { WriteBackChange } from '@/domain/deviceContacts/writeBackChanges';

const FIELD_ICONS: Record<LinkedField, IconName> = {
  firstName: 'person-outline',
  lastName: 'person-outline',
  company: 'business-outline',
  phones: 'call-outline',
  emails: 'mail-outline',
  address: 'location-outline',
};

const KIND_COLORS = { added: 'success', changed: 'warning', removed: 'error' } as const;

export function ChangeCard({ change }: { change: WriteBackChange }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { field, deviceValue, appValue } = change;
  const kind = getChangeKind(change);
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconBadge icon={FIELD_ICONS[field]} />
        <Column fill gap={4}>
          <Row>
            <Text variant="secondaryStrong" color="textMuted" fill>
              {t(`deviceContacts.fields.${field}`)}
            </Text>
            <Pill
              label={t(`deviceContacts.writeBack.${kind}`)}
              color={colors[KIND_COLORS[kind]]}
              variant="badge"
            />
          </Row>
          {deviceValue !== '' && (
            <Text
              aria-label={t('deviceContacts.writeBack.oldValue', { value: deviceValue })}
              color="textMuted"
              style={styles.oldValue}
            >
              {deviceValue}
            </Text>
          )}
          {appValue !== '' && (
            <Text
              aria-label={t('deviceContacts.writeBack.newValue', { value: appValue })}
              variant="bodyStrong"
            >
              {appValue}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function getChangeKind({ deviceValue, appValue }: WriteBackChange): keyof typeof KIND_COLORS {
  if (deviceValue && appValue) {
    return 'changed';
  }
  return appValue ? 'added' : 'removed';
}

const styles = StyleSheet.create({ oldValue: { textDecorationLine: 'line-through' } });
