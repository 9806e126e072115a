import type { Catalog } from '../../messages';
import { account } from './account';
import { activities } from './activities';
import { assistant } from './assistant';
import { backup } from './backup';
import { common } from './common';
import { contacts } from './contacts';
import { deals } from './deals';
import { deviceContacts } from './deviceContacts';
import { duplicates } from './duplicates';
import { errors } from './errors';
import { fileImport } from './fileImport';
import { insights } from './insights';
import { map } from './map';
import { navigation } from './navigation';
import { permissions } from './permissions';
import { photos } from './photos';
import { pipeline } from './pipeline';
import { routes } from './routes';
import { settings } from './settings';
import { signIn } from './signIn';
import { stages } from './stages';
import { sync } from './sync';
import { tags } from './tags';
import { today } from './today';
import { visits } from './visits';
import { workspaces } from './workspaces';

export const es: Catalog = {
  account,
  activities,
  assistant,
  backup,
  common,
  contacts,
  deals,
  deviceContacts,
  duplicates,
  errors,
  fileImport,
  insights,
  map,
  navigation,
  permissions,
  photos,
  pipeline,
  routes,
  settings,
  signIn,
  stages,
  sync,
  tags,
  today,
  visits,
  workspaces,
};
