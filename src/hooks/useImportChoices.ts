import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ImportChoices } from '@/domain/fileImport/importPreview';
import { isBackAction } from '@/navigation/backActions';
import { useDeviceCountryCode } from './useDeviceCountryCode';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Holds the preview's choices, and asks before going back discards an edited mapping. */
export function useImportChoices(): [ImportChoices, (changes: ImportChoices) => void] {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [choices, setChoices] = useState<ImportChoices>({ countryCode: useDeviceCountryCode() });

  usePreventRemove(
    Boolean(choices.fieldsByColumn ?? choices.stageTargets),
    async ({ data: { action } }) => {
      if (!isBackAction(action) || (await confirmDiscard())) {
        navigation.dispatch(action);
      }
    },
  );

  const updateChoices = (changes: ImportChoices): void =>
    setChoices((currentChoices) => ({ ...currentChoices, ...changes }));
  return [choices, updateChoices];
}
