import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDeviceCountryCode } from './useDeviceCountryCode';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { ImportChoices } from '@/domain/fileImport/importPreview';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Holds the preview's choices, and asks before going back discards an edited mapping. */
export function useImportChoices(): [ImportChoices, (changes: ImportChoices) => void] {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [choices, setChoices] = useState<ImportChoices>({ countryCode: useDeviceCountryCode() });

  usePreventRemove(
    Boolean(choices.fieldsByColumn ?? choices.stageTargets),
    async ({ data: { action } }) => {
      if (!BACK_ACTION_TYPES.includes(action.type) || (await confirmDiscard())) {
        navigation.dispatch(action);
      }
    },
  );

  const updateChoices = (changes: ImportChoices): void =>
    setChoices((currentChoices) => ({ ...currentChoices, ...changes }));
  return [choices, updateChoices];
}
