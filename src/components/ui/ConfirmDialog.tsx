import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { Button } from './Button';
import { createStyles } from './createStyles';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ title, message, onAnswer, ...props }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Overlay style={styles.overlay} onClose={() => onAnswer(false)}>
      <Column role="alertdialog" aria-label={title} gap={20} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <Row align="stretch" wrap>
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="outlined"
            fill
            onPress={() => onAnswer(false)}
          />
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'destructive' : 'primary'}
            fill
            onPress={() => onAnswer(true)}
          />
        </Row>
      </Column>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    padding: 20,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  content: { gap: 8 },
}));
