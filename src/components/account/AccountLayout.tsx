import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RouteIllustration } from './RouteIllustration';
import { createStyles } from '@/components/ui/createStyles';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useLayout } from '@/hooks/useLayout';

/** A brand panel with a form beside it on a wide window, and below it on a narrow one. */
export function AccountLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { isPhone, hasInspectorColumn: isWide } = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <Column style={[styles.hero, isWide && styles.half]}>
          <Column style={styles.illustration}>
            <RouteIllustration />
          </Column>
          <Column gap={4} style={isPhone ? styles.phoneHeroText : styles.heroText}>
            <Text variant={isPhone ? 'title' : 'metric'} color="onBrand">
              {t('signIn.headline')}
            </Text>
            <Text color="onBrandMuted">{t('signIn.tagline')}</Text>
          </Column>
        </Column>
        <Column align="center" justify="center" style={[styles.formArea, isWide && styles.half]}>
          <Column gap={12} style={styles.form}>
            <Row gap={12} style={styles.heading}>
              <Logo />
              <Column fill>
                <Text variant="sectionLabel" color="primary">
                  {t('common.appName')}
                </Text>
                <Text role="heading" variant="largeTitle">
                  {title}
                </Text>
              </Column>
            </Row>
            {children}
          </Column>
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: 12 },
  wideContent: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0 },
  hero: { flexGrow: 4, overflow: 'hidden', borderRadius: 28, backgroundColor: colors.brand },
  illustration: { flexGrow: 1, minHeight: 96 },
  heroText: { padding: 40, paddingTop: 16 },
  phoneHeroText: { padding: 20, paddingTop: 8 },
  formArea: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 20 },
  form: { width: '100%', maxWidth: 400 },
  heading: { paddingBottom: 8 },
}));
