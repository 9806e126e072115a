import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from './createStyles';
import { EnterTransition } from './EnterTransition';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { hideToast } from './toast';

interface Props {
  title: string;
  /** Gives the sheet a fixed height, for a virtualized or searchable list. */
  isTall?: boolean;
  footer?: ReactNode;
  /** A list, or other content inside `SheetBody`. */
  children: ReactNode;
  onClose: () => void;
}

/** A bottom sheet on a phone and a centered dialog on a tablet. Mount it to open it. */
export function Sheet({ title, isTall, footer, children, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const styles = useStyles();
  // An earlier toast would cover the sheet's controls.
  useEffect(() => hideToast(), []);
  return (
    <Overlay
      onClose={onClose}
      style={[
        isPhone ? styles.phoneOverlay : styles.tabletOverlay,
        { paddingTop: insets.top + 24 },
      ]}
    >
      <EnterTransition
        role="dialog"
        aria-label={title}
        offsetY={isPhone ? 120 : 16}
        style={[
          styles.sheet,
          isTall && styles.tall,
          isPhone ? [styles.phoneSheet, { paddingBottom: bottomInset }] : styles.tabletSheet,
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="title" fill>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
        {footer && (
          <Row align="stretch" justify="center" wrap style={styles.footer}>
            {footer}
          </Row>
        )}
      </EnterTransition>
    </Overlay>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  phoneOverlay: { justifyContent: 'flex-end' },
  tabletOverlay: { alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
  sheet: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
  tall: { height: 640 },
  phoneSheet: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  tabletSheet: { width: 460, borderRadius: RADIUS.panel },
  header: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 8 },
  body: { gap: 16, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16 },
  footer: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 },
}));
