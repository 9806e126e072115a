import { useEffect } from 'react';
import { useI18n } from '@/context/I18nContext';
import { setSortLanguage } from '@/services/database/repositories/collation';
import { useStoreMutation } from './useStoreMutation';

export function useLocalizedSorting(): void {
  const { language } = useI18n();
  const { mutate: applyLanguage } = useStoreMutation(setSortLanguage);
  useEffect(() => applyLanguage(language), [applyLanguage, language]);
}
