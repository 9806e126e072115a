import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  /**
   * `tab` is in the phone's tab bar. `more` is in its More menu, so it has a back button on a
   * phone only. `detail` is pushed on the stack and always has one.
   */
  kind: 'tab' | 'more' | 'detail';
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Without it, the header has the width of `ScreenBody`. It defaults to true for a `tab`. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function Screen({
  kind,
  title,
  subtitle,
  headerActions,
  isFullWidth = kind === 'tab',
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isPhone, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasBackButton = kind === 'detail' || (kind === 'more' && isPhone);
  // On a tablet the shell applies the insets; on a phone the tab bar applies the bottom one.
  const safeArea = isPhone && {
    paddingTop: insets.top + 8,
    paddingBottom: kind === 'tab' ? 0 : bottomInset,
  };

  return (
    <Column fill style={safeArea}>
      <Row
        gap={12}
        style={[styles.header, !isFullWidth && styles.column, { paddingHorizontal: gutter }]}
      >
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            background="surface"
            onPress={navigation.goBack}
          />
        )}
        <Column fill style={!hasBackButton && styles.subtitleAboveTitle}>
          <Text role="heading" variant={hasBackButton ? 'title' : 'largeTitle'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {headerActions}
      </Row>
      {children}
    </Column>
  );
}

/** The scrolling content of a screen that is not a virtualized list. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.body, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

/** Gives a virtualized list the width and margins of `ScreenBody`. */
export function ReadableColumn({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useLayout();
  return (
    <Column
      fill
      style={[styles.column, styles.body, { paddingHorizontal: gutter, paddingBottom: 0 }]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingVertical: 8 },
  subtitleAboveTitle: { flexDirection: 'column-reverse' },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  body: { flexGrow: 1, gap: 16, paddingTop: 4, paddingBottom: 24 },
});
