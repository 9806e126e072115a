import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector, usePanelInfo } from '@/context/InspectorContext';
import { useLayout } from '@/hooks/useLayout';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { QueryView } from './QueryView';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const PANEL_PADDING = 20;

/** A title with more characters is shown one text size smaller. */
const MAX_FULL_SIZE_TITLE_LENGTH = 36;

interface Props {
  title?: string;
  subtitle?: string | null;
  /** Shown before the title unless a back button takes its place. */
  leading?: ReactNode;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** A list, or other content inside `PanelBody`. */
  children: ReactNode;
}

/** The frame of everything that the inspector shows. */
export function Panel({
  title,
  subtitle,
  leading,
  headerActions,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const { hasPanelBelow, presentation } = usePanelInfo();
  const { hasLargeText } = useLayout();
  const hasBackButton = hasPanelBelow || presentation === 'screen';
  return (
    <Column fill>
      <Row gap={12} style={styles.header}>
        {hasBackButton ? (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={inspector.closeTopPanel}
          />
        ) : (
          !hasLargeText && leading
        )}
        <Column fill>
          {title ? (
            <Text
              role="heading"
              variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'bodyStrong' : 'title'}
              numberOfLines={5}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap={6}>
          {headerActions}
          {!hasBackButton && (
            <IconButton icon="close" label={t('common.close')} onPress={inspector.closeAllPanels} />
          )}
        </Row>
      </Row>
      <Column fill>{children}</Column>
      {footer && (
        <Row align="stretch" justify="center" wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </Column>
  );
}

export function PanelBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

interface PanelLoaderProps<Data> {
  query: UseQueryResult<Data | null>;
  notFoundTitle: string;
  /** Renders the `Panel` for the loaded record. */
  children: (data: Data) => ReactNode;
}

/** Shows a closable panel while a record is loading, has failed to load or no longer exists. */
export function PanelLoader<Data>({
  query,
  notFoundTitle,
  children,
}: PanelLoaderProps<Data>): ReactNode {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Panel>
      <QueryView query={query}>
        {() => <EmptyState icon="trash-outline" tone="neutral" title={notFoundTitle} />}
      </QueryView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PANEL_PADDING, paddingTop: PANEL_PADDING, paddingBottom: 12 },
  body: { gap: 16, paddingHorizontal: PANEL_PADDING, paddingTop: 4, paddingBottom: 16 },
  footer: { paddingHorizontal: PANEL_PADDING, paddingTop: 8, paddingBottom: PANEL_PADDING },
});
