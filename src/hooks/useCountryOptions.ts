import { useMemo } from 'react';
import type { Option } from '@/components/ui/OptionSheet';
import { useI18n } from '@/context/I18nContext';
import { getCountryNames } from '@/domain/countryNames';

/** Every country by its ISO 3166-1 alpha-2 code, sorted by its name in the interface language. */
export function useCountryOptions(): Option<string>[] {
  const { language, locale } = useI18n();
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    return Object.entries(getCountryNames(language))
      .map(([countryCode, label]) => ({ value: countryCode, label }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [language, locale]);
}
