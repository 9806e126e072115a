import type { RecordMetadata } from '../records';

export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_TAGS_PER_RECORD = 50;

export interface TagFields {
  name: string;
  color: string;
}

export type Tag = TagFields & RecordMetadata;
