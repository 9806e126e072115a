import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScreenBody } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Example } from '@/domain/assistant/examples';
import { useLayout } from '@/hooks/useLayout';
import { INTENT_ICONS } from './intentIcons';

export interface ExampleProps {
  examples: Example[];
  onSelectExample: (text: string) => void;
}

export function Welcome({ examples, onSelectExample }: ExampleProps): ReactNode {
  const { t } = useI18n();
  const { isPhone, hasLargeText } = useLayout();
  const isList = isPhone || hasLargeText;
  return (
    <ScreenBody>
      <Column gap={20} style={styles.content}>
        <Column gap={6} align="center">
          <IconBadge icon="sparkles" size={56} />
          <Text role="heading" variant="title" align="center">
            {t('assistant.welcome.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t('assistant.welcome.message')}
          </Text>
        </Column>
        <Row wrap gap={isList ? 8 : 12} align="stretch">
          {examples.map(({ intent, text }) => (
            <Card
              key={intent}
              style={isList ? styles.row : styles.tile}
              onPress={() => onSelectExample(text)}
            >
              <IconBadge icon={INTENT_ICONS[intent]} />
              <Column gap={2} fill={isList}>
                <Text variant="bodyStrong">{t(`assistant.suggestions.${intent}`)}</Text>
                <Text variant="secondary" color="textMuted">
                  {text}
                </Text>
              </Column>
            </Card>
          ))}
        </Row>
      </Column>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { flexBasis: '30%', flexGrow: 1, gap: 10, padding: 14 },
});
