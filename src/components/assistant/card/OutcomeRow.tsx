import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { ResultLink } from '@/domain/assistant/conversation';
import { useOpenLinkedRecord } from '@/hooks/useOpenLinkedRecord';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';

/** `link` is null for a canceled command. */
export function OutcomeRow({ link }: { link: ResultLink | null }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openLinkedRecord = useOpenLinkedRecord();
  const { openRoute } = useRouteNavigation();

  function openLink(target: ResultLink): void {
    if (target.entity === 'map') {
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    } else if (target.entity === 'route') {
      void openRoute(target.id);
    } else {
      openLinkedRecord(target);
    }
  }

  if (!link) {
    return (
      <Row gap={6}>
        <Icon name="close-circle" color="textMuted" />
        <Text variant="bodyStrong" color="textMuted" fill>
          {t('assistant.card.canceled')}
        </Text>
      </Row>
    );
  }
  return (
    <Row wrap justify="space-between">
      <Row gap={6}>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="bodyStrong" color="success">
          {t('common.done')}
        </Text>
      </Row>
      <Button
        label={t(`assistant.links.${link.entity}`)}
        variant="tonal"
        onPress={() => openLink(link)}
      />
    </Row>
  );
}
