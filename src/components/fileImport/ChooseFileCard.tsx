import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useChooseImportFile } from '@/hooks/useImportFile';
import { useLayout } from '@/hooks/useLayout';

export function ChooseFileCard(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const styles = useStyles();
  const chooseFile = useChooseImportFile();
  return (
    <Column gap={16} style={styles.card}>
      <Column gap={4}>
        <Text role="heading" variant="title" color="onBrand">
          {t('fileImport.start.title')}
        </Text>
        <Text color="onBrandMuted">{t('fileImport.start.message')}</Text>
      </Column>
      <Column align={isPhone ? 'stretch' : 'flex-start'}>
        <Button
          label={t('fileImport.start.chooseFile')}
          icon="document-text-outline"
          variant="inverse"
          onPress={chooseFile}
        />
      </Column>
      <Row>
        <Icon name="lock-closed-outline" size={14} color="onBrandMuted" />
        <Text variant="secondary" color="onBrandMuted" fill>
          {t('fileImport.start.privacyNote')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 20, borderRadius: RADIUS.panel, backgroundColor: colors.brand },
}));
