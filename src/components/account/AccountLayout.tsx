import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '@/components/ui/createStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { useActiveWorkspace } from '@/hooks/useSession';
import { RouteIllustration } from './RouteIllustration';

interface Props {
  title: string;
  explanation?: string;
  /** Otherwise a phone leaves the brand panel out, to make room for the form. */
  showsHeroOnPhone?: boolean;
  children: ReactNode;
}

/** A brand panel with a form beside it on a wide window, and below it on a narrow one. */
export function AccountLayout({
  title,
  explanation,
  showsHeroOnPhone,
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { isPhone, hasLargeText, hasInspectorColumn: isWide } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasHero = !isPhone || (showsHeroOnPhone && !isKeyboardVisible && !hasLargeText);
  const isInShell = useActiveWorkspace() !== null && !isPhone;
  return (
    <SafeAreaView
      edges={isInShell ? [] : undefined}
      style={[styles.screen, isInShell && styles.inShell]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        {hasHero && (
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
        )}
        <Column
          align="center"
          justify={hasHero ? 'center' : 'flex-start'}
          style={[styles.formArea, isWide && styles.half]}
        >
          <Column gap={12} style={styles.form}>
            <Heading title={title} />
            {explanation ? <Text color="textMuted">{explanation}</Text> : null}
            {children}
          </Column>
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

function Heading({ title }: { title: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === key);
  return (
    <Row gap={12} style={{ paddingBottom: 4 }}>
      {isFirstRoute ? (
        <Logo />
      ) : (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column fill>
        <Text variant="sectionLabel" color="primary">
          {t('common.appName')}
        </Text>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  inShell: { overflow: 'hidden', borderRadius: 28 },
  content: { flexGrow: 1, padding: 12 },
  wideContent: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0 },
  hero: { flexGrow: 4, overflow: 'hidden', borderRadius: 28, backgroundColor: colors.brand },
  illustration: { flexGrow: 1, minHeight: 96 },
  heroText: { padding: 40, paddingTop: 16 },
  phoneHeroText: { padding: 20, paddingTop: 8 },
  formArea: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 20 },
  form: { width: '100%', maxWidth: 400 },
}));
