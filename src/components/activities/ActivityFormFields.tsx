import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { FormContactField } from '@/components/contacts/FormContactField';
import { PhotosField } from '@/components/photos/PhotosField';
import { DateField, TimeField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/Form';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { MAX_NOTE_LENGTH } from '@/domain/activities/activity';
import type { ActivityFormValues } from '@/domain/activities/activityForm';
import { ActivityDealField } from './ActivityDealField';
import { ActivityTypePicker } from './ActivityTypePicker';
import { FollowUpDateField } from './FollowUpDateField';

const MIN_LENGTH_FOR_COUNTER = MAX_NOTE_LENGTH * 0.9;

interface Props {
  /** Null for a new activity. */
  activityId: string | null;
}

export function ActivityFormFields({ activityId }: Props): ReactNode {
  const { t } = useI18n();
  const { values, setValues } = useFormikContext<ActivityFormValues>();
  const noteLength = values.note.length;

  function changeValues(changes: Partial<ActivityFormValues>): void {
    void setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function selectContact(contactId: string): void {
    if (contactId !== values.contactId) {
      changeValues({ contactId, dealId: null });
    }
  }

  return (
    <>
      <ActivityTypePicker value={values.type} onChange={(type) => changeValues({ type })} />
      <FormContactField
        label={t('activities.form.contact')}
        hidesInitialContact
        onChange={selectContact}
      />
      <FormTextField
        name="note"
        label={t('activities.form.note')}
        placeholder={t('activities.form.notePlaceholder')}
        hint={
          noteLength >= MIN_LENGTH_FOR_COUNTER
            ? t('activities.form.noteLength', { length: noteLength, max: MAX_NOTE_LENGTH })
            : undefined
        }
        multiline
      />
      <PhotosField activityId={activityId} />
      <Row align="flex-start" wrap>
        <DateField
          label={t('activities.form.date')}
          value={values.date}
          fill
          onChange={(date) => changeValues({ date })}
        />
        <TimeField
          label={t('activities.form.time')}
          value={values.time}
          fill
          onChange={(time) => changeValues({ time })}
        />
      </Row>
      <ActivityDealField
        contactId={values.contactId}
        dealId={values.dealId}
        onChange={(dealId) => changeValues({ dealId })}
      />
      <FollowUpDateField
        value={values.followUpDue}
        onChange={(followUpDue) => changeValues({ followUpDue })}
      />
    </>
  );
}
