import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useAccessPrompt } from '@/hooks/useAddressBook';
import { ImportStep } from './ImportStep';

const TOPICS = [
  { name: 'selection', icon: 'checkmark-circle-outline' },
  { name: 'safety', icon: 'shield-checkmark-outline' },
  { name: 'separation', icon: 'briefcase-outline' },
] as const;

export function AccessExplanation(): ReactNode {
  const { t } = useI18n();
  const requestAccess = useAccessPrompt('requestAccess');
  return (
    <ImportStep
      icon="people-outline"
      title={t('deviceContacts.intro.title')}
      message={t('deviceContacts.intro.message')}
    >
      <Card style={styles.card}>
        {TOPICS.map(({ name, icon }) => (
          <Row key={name} gap={12}>
            <IconBadge icon={icon} size={40} />
            <Column fill>
              <Text variant="bodyStrong">{t(`deviceContacts.intro.${name}Title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`deviceContacts.intro.${name}Message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Button
        label={t('common.continue')}
        isLoading={requestAccess.isPending}
        onPress={requestAccess.mutate}
      />
    </ImportStep>
  );
}

const styles = StyleSheet.create({ card: { gap: 16, padding: 16 } });
