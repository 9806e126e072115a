import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { ROUTE_PANEL_PADDING } from './RouteMapLayout';

interface Props {
  title: string;
  subtitle?: string;
  /** Follows the subtitle. */
  badge?: ReactNode;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

export function RoutePanelHeader({
  title,
  subtitle,
  badge,
  hasBackButton = true,
  actions,
}: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Row gap={12} style={styles.header}>
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column fill>
        <Text
          role="heading"
          variant={hasBackButton ? 'title' : 'largeTitle'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Row wrap style={styles.subtitle}>
            <Text
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
            {badge}
          </Row>
        ) : null}
      </Column>
      <Row gap={6}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: ROUTE_PANEL_PADDING, paddingBottom: 12 },
  subtitle: { rowGap: 0 },
});
