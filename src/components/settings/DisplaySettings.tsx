import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { useSettings } from '@/hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const UNITS = ['km', 'mi'] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useI18n();
  const [settings, updateSettings] = useSettings();
  return (
    <Section title={t('settings.sections.display')}>
      <ListGroup>
        <ChoiceRow
          title={t('settings.language.title')}
          icon="language-outline"
          options={[
            { value: 'device' as const, label: t('settings.language.device') },
            ...LANGUAGE_OPTIONS,
          ]}
          value={settings.language ?? 'device'}
          onChange={(value) => updateSettings({ language: value === 'device' ? null : value })}
        />
        <ChoiceRow
          title={t('settings.units.title')}
          icon="speedometer-outline"
          options={UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
        <ChoiceRow
          title={t('settings.appearance.title')}
          icon="contrast-outline"
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </ListGroup>
    </Section>
  );
}
