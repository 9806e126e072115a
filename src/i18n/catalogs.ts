import { en } from './locales/en';
import type { Catalog } from './messages';
import type { Language } from '@/domain/languages';

export const CATALOGS: Partial<Record<Language, Catalog>> = { en };
