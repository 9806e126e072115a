import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';
import type { DuplicatePair } from '@/services/duplicates/listDuplicatePairs';
import { ContactOverview } from './ContactOverview';

interface Props {
  pair: DuplicatePair;
  onDismiss: () => void;
  onReview: () => void;
}

export function DuplicatePairCard({ pair, onDismiss, onReview }: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  return (
    <Card style={styles.card}>
      <Row gap={6}>
        <Icon name="copy-outline" size={16} color="primary" />
        <Text role="heading" variant="sectionLabel" color="textMuted" fill>
          {t(`duplicates.reasons.${pair.reason}`)}
        </Text>
      </Row>
      <Row wrap gap={16} align="flex-start">
        {[pair.original, pair.duplicate].map((contact, index) => (
          <View key={index} style={styles.contact}>
            <ContactOverview contact={contact} />
          </View>
        ))}
      </Row>
      <Row align="stretch" wrap justify="flex-end">
        <Button
          label={t('duplicates.dismiss')}
          variant="outlined"
          isCompact
          fill={isPhone}
          onPress={onDismiss}
        />
        <Button
          label={t('duplicates.review')}
          icon="git-merge-outline"
          variant="tonal"
          isCompact
          fill={isPhone}
          onPress={onReview}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, marginBottom: 12 },
  contact: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
