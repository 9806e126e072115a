import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';
import { type Action, Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactNode {
  const { hasLargeText } = useLayout();
  const content = (
    <Column align="center" justify="center" gap={16} style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Column gap={4} style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap={4} style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </Column>
    </Column>
  );
  return hasLargeText ? (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      {content}
    </ScrollView>
  ) : (
    content
  );
}

export function NoResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults')}
      secondaryAction={{ label: t('common.clear'), onPress: onClear }}
    />
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errors.loadFailed')}
      message={message ?? t('errors.loadFailedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 24 },
  text: { maxWidth: 340 },
  actions: { minWidth: 160 },
});
