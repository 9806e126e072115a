import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import type { ImportCandidate } from '@/domain/deviceContacts/importCandidates';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  candidate: ImportCandidate;
  isChecked: boolean;
  isImported: boolean;
  onToggle: (deviceContactId: string) => void;
}

export const CandidateCard = memo(function CandidateCard({
  candidate: { deviceContactId, details },
  isChecked,
  isImported,
  onToggle,
}: Props): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const lineCount = useLayout().hasLargeText ? 2 : 1;
  const name = formatContactName(details);
  const description =
    joinNonEmpty([getSecondaryName(details), details.address?.city]) ||
    (details.phones[0] ?? details.emails[0]);
  return (
    <Card isChecked={isChecked} style={styles.card} onPress={() => onToggle(deviceContactId)}>
      <Row gap={12}>
        <CheckMark isChecked={isChecked} />
        <Avatar name={name} />
        <Row fill wrap gap={4} justify="space-between">
          <Column style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={lineCount}>
              {name}
            </Text>
            {description ? (
              <Text variant="secondary" color="textMuted" numberOfLines={lineCount}>
                {description}
              </Text>
            ) : null}
          </Column>
          {isImported && (
            <Pill
              label={t('deviceContacts.list.alreadyImported')}
              color={colors.success}
              variant="badge"
            />
          )}
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
