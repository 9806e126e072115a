import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/context/I18nContext';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { trimToNull } from '@/domain/text';

const SUGGESTION_KEYS = ['price', 'competitor', 'budget', 'timing', 'noResponse'] as const;

interface Props {
  onSubmit: (lostReason: string | null) => void;
  onClose: () => void;
}

export function LostReasonSheet({ onSubmit, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const [reason, setReason] = useState('');
  const suggestions = SUGGESTION_KEYS.map((key) => t(`deals.lostReason.suggestions.${key}`));

  function submitReason(): void {
    onClose();
    onSubmit(trimToNull(reason));
  }

  return (
    <Sheet
      title={t('deals.lostReason.title')}
      footer={
        <>
          <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
          <Button
            label={t('deals.actions.markLost')}
            variant="destructive"
            fill
            onPress={submitReason}
          />
        </>
      }
      onClose={onClose}
    >
      <SheetBody>
        <Row gap={0} wrap style={{ columnGap: 8 }}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === reason}
              onPress={() => setReason(suggestion === reason ? '' : suggestion)}
            />
          ))}
        </Row>
        <TextField
          label={t('deals.lostReason.label')}
          value={reason}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          onChangeText={setReason}
          onSubmitEditing={submitReason}
        />
      </SheetBody>
    </Sheet>
  );
}
