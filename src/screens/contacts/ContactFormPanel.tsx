import { type ReactNode, useState } from 'react';
import {
  ContactFormFields,
  type FocusableContactField,
} from '@/components/contacts/ContactFormFields';
import { Form } from '@/components/ui/Form';
import { FormPanel } from '@/components/ui/FormPanel';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { Contact, ContactDetails } from '@/domain/contacts/contact';
import {
  buildContactFormSchema,
  type ContactFormValues,
  fromContactFormValues,
  toContactFormValues,
} from '@/domain/contacts/contactForm';
import { pickChangedFields } from '@/domain/records';
import { useCreateContact, useUpdateContact } from '@/hooks/useContacts';
import { useDeviceCountryCode } from '@/hooks/useDeviceCountryCode';
import { usePreference } from '@/hooks/usePreference';
import { useAutomaticWriteBack } from '@/hooks/useWriteBack';

interface Props {
  /** The contact to edit. Without it, the form creates one. */
  contact?: Contact;
  initialDetails?: Partial<ContactDetails>;
  /** Applies to `contact` only. A new contact's form focuses the name. */
  focusedField?: FocusableContactField;
  /** Receives the new contact, which is otherwise opened in the inspector. */
  onCreated?: (contact: Contact) => void;
}

export function ContactFormPanel({
  contact,
  initialDetails = {},
  focusedField,
  onCreated,
}: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const createContact = useCreateContact();
  const updateContact = useUpdateContact();
  const writeBackChanges = useAutomaticWriteBack();
  const [lastCountryCode, setLastCountryCode] = usePreference<string>('lastCountryCode');
  const deviceCountryCode = useDeviceCountryCode();
  const [initialValues] = useState(() =>
    toContactFormValues(contact ?? initialDetails, lastCountryCode ?? deviceCountryCode),
  );

  async function saveNewContact(details: ContactDetails): Promise<void> {
    const newContact = await createContact.mutateAsync(details);
    setLastCountryCode(details.address?.countryCode ?? lastCountryCode);
    if (onCreated) {
      inspector.popPanel();
      onCreated(newContact);
    } else {
      inspector.replacePanel('Contact', { contactId: newContact.id });
    }
  }

  async function saveChanges(id: string, details: ContactDetails): Promise<void> {
    const original = fromContactFormValues(initialValues);
    // Only edited fields are written, so a teammate's change that synced meanwhile survives.
    const changes = pickChangedFields(original, details);
    await updateContact.mutateAsync({ id, changes });
    inspector.popPanel();
    void writeBackChanges({ contactId: id, original, edited: details });
  }

  async function submitForm(values: ContactFormValues): Promise<void> {
    const details = fromContactFormValues(values);
    await (contact ? saveChanges(contact.id, details) : saveNewContact(details));
    showToast(t('contacts.form.saved'));
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={buildContactFormSchema(t)}
      onSubmit={submitForm}
    >
      <FormPanel title={t(contact ? 'contacts.form.editTitle' : 'contacts.form.newTitle')}>
        <ContactFormFields focusedField={contact ? focusedField : 'name'} />
      </FormPanel>
    </Form>
  );
}
