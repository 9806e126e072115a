import { type ReactNode, useState } from 'react';
import { ActivityFormFields } from '@/components/activities/ActivityFormFields';
import { DeleteActivityButton } from '@/components/activities/DeleteActivityButton';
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
import { pickChangedFields } from '@/domain/records';
import { useCreateActivity, useUpdateActivity } from '@/hooks/useActivities';
import { useContact } from '@/hooks/useContacts';
import { useLogOffer } from '@/hooks/useLogOffer';

/** The inherited props preset a new activity. Without `contactId`, the form asks for a contact. */
interface Props extends Partial<ActivityDetails> {
  /** The activity to edit. Without it, the form creates one. */
  activity?: Activity;
  /** Replaces the panel's title. */
  title?: string;
  onSaved?: (activity: Activity) => void;
}

export function ActivityFormPanel({ activity, title, onSaved, ...preset }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const createActivity = useCreateActivity();
  const updateActivity = useUpdateActivity();
  const [logOffer, setLogOffer] = useLogOffer();
  const [initialValues] = useState(() => toActivityFormValues(activity ?? preset, new Date()));
  const contact = useContact(initialValues.contactId || null).data;

  async function saveNewActivity(details: ActivityDetails): Promise<Activity> {
    const newActivity = await createActivity.mutateAsync(details);
    if (logOffer?.contactId === details.contactId && logOffer.type === details.type) {
      setLogOffer(null);
    }
    return newActivity;
  }

  async function saveChanges(original: Activity, details: ActivityDetails): Promise<Activity> {
    const changes = pickChangedFields(fromActivityFormValues(initialValues), details);
    await updateActivity.mutateAsync({ id: original.id, changes });
    return { ...original, ...changes };
  }

  async function submitForm(values: ActivityFormValues): Promise<void> {
    const details = fromActivityFormValues(values);
    const savedActivity = await (activity
      ? saveChanges(activity, details)
      : saveNewActivity(details));
    inspector.popPanel();
    showToast(t('activities.form.saved'));
    onSaved?.(savedActivity);
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={buildActivityFormSchema(t)}
      onSubmit={submitForm}
    >
      <FormPanel
        title={title ?? t(activity ? 'activities.form.editTitle' : 'activities.log')}
        subtitle={contact ? formatContactName(contact) : undefined}
        headerActions={
          activity && (
            <DeleteActivityButton activityId={activity.id} onDeleted={inspector.popPanel} />
          )
        }
      >
        <ActivityFormFields hasContactField={initialValues.contactId === ''} />
      </FormPanel>
    </Form>
  );
}
