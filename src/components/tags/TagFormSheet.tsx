import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Form, FormTextField } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { pickChangedFields } from '@/domain/records';
import type { Tag, TagFields } from '@/domain/tags/tag';
import { buildTagFormSchema, pickLeastUsedColor } from '@/domain/tags/tagRules';
import { useCreateTag, useDeleteTag, useTags, useUpdateTag } from '@/hooks/useTags';

interface Props {
  /** The tag to edit. Without it, the form creates one. */
  tag?: Tag;
  onClose: () => void;
}

export function TagFormSheet({ tag, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const requestConfirmation = useConfirmation();
  const otherTags = useTags().data?.filter(({ id }) => id !== tag?.id) ?? [];
  const createTag = useCreateTag();
  const updateTag = useUpdateTag();
  const deleteTag = useDeleteTag();
  const initialValues: TagFields = {
    name: tag?.name ?? '',
    color: tag?.color ?? pickLeastUsedColor(otherTags),
  };

  function closeWithToast(message: string): void {
    onClose();
    showToast(message);
  }

  async function saveTag(values: TagFields): Promise<void> {
    const fields = { ...values, name: values.name.trim() };
    await (tag
      ? updateTag.mutateAsync({ id: tag.id, changes: pickChangedFields(initialValues, fields) })
      : createTag.mutateAsync(fields));
    closeWithToast(t('tags.saved'));
  }

  async function confirmDeletion({ id, name }: Tag): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tags.deletion.title', { name }),
      message: t('tags.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTag.mutate(id, { onSuccess: () => closeWithToast(t('tags.deletion.done')) });
    }
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={buildTagFormSchema(t, otherTags)}
      onSubmit={saveTag}
    >
      {({ values, setFieldValue }) => (
        <FormSheet
          title={t(tag ? 'tags.edit' : 'tags.add')}
          secondaryButton={
            tag && (
              <Button
                label={t('common.delete')}
                variant="destructiveTonal"
                onPress={() => confirmDeletion(tag)}
              />
            )
          }
          onClose={onClose}
        >
          <FormTextField
            name="name"
            label={t('tags.name')}
            autoComplete="off"
            returnKeyType="done"
          />
          <ColorPicker value={values.color} onChange={(color) => setFieldValue('color', color)} />
        </FormSheet>
      )}
    </Form>
  );
}
