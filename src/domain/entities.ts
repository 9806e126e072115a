import type { ActivityFields } from './activities/activity';
import type { ContactFields } from './contacts/contact';
import type { DealFields } from './deals/deal';
import type { PhotoFields } from './photos/photo';
import type { RecordMetadata } from './records';
import type { RouteFields } from './routes/route';
import type { StageFields } from './stages/stage';
import type { TagFields } from './tags/tag';

/** The editable fields of each synced entity. */
export interface EntityFields {
  contact: ContactFields;
  deal: DealFields;
  stage: StageFields;
  activity: ActivityFields;
  tag: TagFields;
  route: RouteFields;
  photo: PhotoFields;
}

export type EntityName = keyof EntityFields;
export type EntityRecord<Name extends EntityName> = EntityFields[Name] & RecordMetadata;
