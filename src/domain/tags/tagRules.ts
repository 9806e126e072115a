import { difference, minBy, union, without } from 'es-toolkit';
import { type AnyObjectSchema, object } from 'yup';
import { RECORD_COLORS } from '@/constants/colors';
import type { Translate } from '@/i18n/messages';
import { buildTextSchema } from '../validation';
import { MAX_TAG_NAME_LENGTH, MAX_TAGS_PER_RECORD, type TagFields } from './tag';

/** Ignores case and surrounding spaces. Accents count, because they distinguish words. */
export function normalizeTagName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findTagByName<Tag extends TagFields>(tags: Tag[], name: string): Tag | undefined {
  return tags.find((tag) => normalizeTagName(tag.name) === normalizeTagName(name));
}

export function pickLeastUsedColor(records: { color: string }[]): string {
  const countUses = (color: string): number =>
    records.filter((record) => record.color === color).length;
  return minBy(Object.values(RECORD_COLORS), countUses) ?? RECORD_COLORS.blue;
}

/** Adds or removes `tagId`. A record that has the maximum number of tags gets no more. */
export function setTagId(tagIds: string[], tagId: string, isAttached: boolean): string[] {
  if (!isAttached) {
    return without(tagIds, tagId);
  }
  return tagIds.length < MAX_TAGS_PER_RECORD ? union(tagIds, [tagId]) : tagIds;
}

/** Applies to `tagIds` the additions and removals that turned `originalIds` into `editedIds`. */
export function applyTagEdit(
  tagIds: string[],
  originalIds: string[],
  editedIds: string[],
): string[] {
  const keptIds = difference(tagIds, difference(originalIds, editedIds));
  return union(keptIds, difference(editedIds, originalIds)).slice(0, MAX_TAGS_PER_RECORD);
}

export function buildTagFormSchema(t: Translate, otherTags: TagFields[]): AnyObjectSchema {
  return object({
    name: buildTextSchema(t, MAX_TAG_NAME_LENGTH)
      .required(t('common.validation.required'))
      .test('unique', t('tags.nameTaken'), (name = '') => !findTagByName(otherTags, name)),
  });
}
