import type { ReactNode } from 'react';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useI18n } from '@/context/I18nContext';
import { useSettings } from '@/hooks/useSettings';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  const [settings, updateSettings] = useSettings();
  return (
    <Screen kind="more" title={t('navigation.Settings')}>
      <ScreenBody>
        <Section title={t('settings.appearance.title')}>
          <SegmentedTabs
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
