import { useLocales } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';
import type { DistanceUnit } from '@/domain/geo/coordinates';
import { DEFAULT_LANGUAGE, isSupportedLanguage, type Language } from '@/domain/languages';
import { joinNonEmpty } from '@/domain/text';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import type { Translate } from '@/i18n/messages';
import { createTranslator } from '@/i18n/translator';
import { createRequiredContext } from './createRequiredContext';

export interface I18n extends Formatters {
  t: Translate;
  language: Language;
  /** A BCP 47 tag: the interface language with the device's region. */
  locale: string;
}

const [I18nContext, useI18n] = createRequiredContext<I18n>('I18nContext');

export { useI18n };

interface Props {
  /** Null follows the device. */
  language?: Language | null;
  units?: DistanceUnit;
  children: ReactNode;
}

export function I18nProvider({ language: selected, units = 'km', children }: Props): ReactNode {
  const deviceLocales = useLocales();
  const deviceLanguage = deviceLocales.map((entry) => entry.languageCode).find(isSupportedLanguage);
  const language = selected ?? deviceLanguage ?? DEFAULT_LANGUAGE;
  const locale = joinNonEmpty([language, deviceLocales[0].regionCode], '-');

  const i18n = useMemo(() => {
    const t = createTranslator(language, locale);
    return { t, language, locale, ...createFormatters(locale, units, t) };
  }, [language, locale, units]);

  return <I18nContext value={i18n}>{children}</I18nContext>;
}
