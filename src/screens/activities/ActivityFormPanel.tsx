import { type ReactNode, useState } from 'react';
import { ActivityFormFields } from '@/components/activities/ActivityFormFields';
import { DeleteActivityButton } from '@/components/activities/DeleteActivityButton';
import type { PhotoFormValues } from '@/components/photos/PhotosField';
import { Form } from '@/components/ui/Form';
import { FormPanel } from '@/components/ui/FormPanel';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Activity } from '@/domain/activities/activity';
import {
  type ActivityDetails,
  type ActivityFormValues,
  buildActivityFormSchema,
  fromActivityFormValues,
  toActivityFormValues,
} from '@/domain/activities/activityForm';
import { formatContactName } from '@/domain/contacts/names';
import { NO_PHOTO_CHANGES } from '@/domain/photos/photo';
import { pickChangedFields } from '@/domain/records';
import { useContact } from '@/hooks/useContacts';
import { useLogOffer } from '@/hooks/useLogOffer';
import { useSaveActivityWithPhotos } from '@/hooks/usePhotos';

/** The inherited props preset a new activity. Without `contactId`, the form asks for a contact. */
interface Props extends Partial<ActivityDetails> {
  /** The activity to edit. Without it, the form creates one. */
  activity?: Activity;
  /** Replaces the panel's title. */
  titleKey?: 'routes.driving.checkIn' | 'today.summary.planVisit';
  onSaved?: (activity: Activity) => void;
}

export function ActivityFormPanel({ activity, titleKey, onSaved, ...preset }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const saveActivity = useSaveActivityWithPhotos();
  const [logOffer, setLogOffer] = useLogOffer();
  const [initialValues] = useState(() => toActivityFormValues(activity ?? preset, new Date()));
  const contact = useContact(initialValues.contactId || null).data;

  async function submitForm({
    photoChanges,
    ...values
  }: ActivityFormValues & PhotoFormValues): Promise<void> {
    const details = fromActivityFormValues(values);
    const changes = pickChangedFields(fromActivityFormValues(initialValues), details);
    const savedActivity = await saveActivity.mutateAsync(
      activity ? { original: activity, changes, photoChanges } : { details, photoChanges },
    );
    if (!activity && logOffer?.contactId === details.contactId && logOffer.type === details.type) {
      setLogOffer(null);
    }
    inspector.popPanel();
    showToast(t('activities.form.saved'));
    onSaved?.(savedActivity);
  }

  return (
    <Form
      initialValues={{ ...initialValues, photoChanges: NO_PHOTO_CHANGES }}
      validationSchema={buildActivityFormSchema(t)}
      onSubmit={submitForm}
    >
      <FormPanel
        title={t(titleKey ?? (activity ? 'activities.form.editTitle' : 'activities.log'))}
        subtitle={contact ? formatContactName(contact) : undefined}
        headerActions={
          activity && (
            <DeleteActivityButton activityId={activity.id} onDeleted={inspector.popPanel} />
          )
        }
      >
        <ActivityFormFields activityId={activity?.id ?? null} />
      </FormPanel>
    </Form>
  );
}
