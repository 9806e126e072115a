import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural';
import type { Language } from '@/domain/languages';
import { CATALOGS } from './catalogs';
import type { Translate } from './messages';

const PLACEHOLDER = /%\{(\w+)\}/g;

export function createTranslator(language: Language, locale: string = language): Translate {
  const i18n = new I18n({ [language]: CATALOGS[language] }, { locale: language });
  const numberFormat = new Intl.NumberFormat(locale);

  i18n.pluralization.register(language, (_i18n, count) => [pluralRules[language](count), 'other']);
  // A single pass, so a placeholder inside a user's text stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(PLACEHOLDER, (_match, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? numberFormat.format(value) : String(value);
    });

  return (key, ...[values]) => i18n.t(key, values);
}
