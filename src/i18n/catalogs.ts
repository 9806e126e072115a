import type { Language } from '@/domain/languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { nl } from './locales/nl';
import { pt } from './locales/pt';
import { zh } from './locales/zh';
import type { Catalog } from './messages';

export const CATALOGS: Record<Language, Catalog> = { de, en, es, fr, it, ja, ko, nl, pt, zh };
