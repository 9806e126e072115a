import { ADD_VISIT_INTERVAL } from './addVisitInterval';
import { CREATE_ACTIVITY_INDEXES } from './createActivityIndexes';
import { CREATE_COLLATION_TABLE } from './createCollationTable';
import { CREATE_CONTACT_JOIN_INDEX } from './createContactJoinIndex';
import { CREATE_CONTACT_SEARCH_INDEX } from './createContactSearchIndex';
import { CREATE_DEAL_INDEXES } from './createDealIndexes';
import { CREATE_DEVICE_LINKS } from './createDeviceLinks';
import { CREATE_IMPORT_TABLES } from './createImportTables';
import { CREATE_PHOTO_TABLES } from './createPhotoTables';
import { CREATE_POSITION_INDEX } from './createPositionIndex';
import { CREATE_RECORD_TABLES } from './createRecordTables';
import { CREATE_SYNC_TABLES } from './createSyncTables';
import { CREATE_WORKSPACE_TABLES } from './createWorkspaceTables';

/**
 * `PRAGMA user_version` counts the applied entries. Append to this list, and never change an
 * entry that has been released.
 */
export const MIGRATIONS: string[][] = [
  CREATE_WORKSPACE_TABLES,
  CREATE_RECORD_TABLES,
  CREATE_ACTIVITY_INDEXES,
  CREATE_SYNC_TABLES,
  CREATE_DEVICE_LINKS,
  CREATE_DEAL_INDEXES,
  CREATE_IMPORT_TABLES,
  CREATE_POSITION_INDEX,
  CREATE_COLLATION_TABLE,
  CREATE_PHOTO_TABLES,
  ADD_VISIT_INTERVAL,
  CREATE_CONTACT_JOIN_INDEX,
  CREATE_CONTACT_SEARCH_INDEX,
];
