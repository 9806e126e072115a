import type { ReactNode } from 'react';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';

export function ImportExportScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen kind="detail" title={t('fileImport.title')}>
      <ScreenBody>
        <Text variant="secondary" color="textMuted">
          {t('fileImport.start.privacyNote')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
