import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useExternalLinks } from '@/hooks/useExternalLinks';

const OPENSTREETMAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';

const DATA_FLOWS = [
  { key: 'addresses', icon: 'location-outline' },
  { key: 'routes', icon: 'navigate-outline' },
  { key: 'sync', icon: 'cloud-outline' },
  { key: 'map', icon: 'map-outline' },
  { key: 'nothingElse', icon: 'shield-checkmark-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useI18n();
  const { openUrl } = useExternalLinks();
  return (
    <Screen kind="detail" title={t('settings.about.title')}>
      <ScreenBody>
        <Column align="center" gap={4}>
          <Logo size={72} />
          <Text variant="largeTitle">{t('common.appName')}</Text>
          <Text variant="secondary" color="textMuted">
            {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Column>
        <Section title={t('settings.about.dataFlowsTitle')}>
          <ListGroup>
            {DATA_FLOWS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`settings.about.${key}.title`)}
                subtitle={t(`settings.about.${key}.description`)}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t('settings.about.credits')}>
          <ListGroup>
            <ListRow
              icon="earth-outline"
              title={t('settings.about.openStreetMap.title')}
              subtitle={t('settings.about.openStreetMap.description')}
              hasChevron
              onPress={() => openUrl(OPENSTREETMAP_LICENSE_URL)}
            />
          </ListGroup>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
