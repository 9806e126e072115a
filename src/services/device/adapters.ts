import type { AddressBook } from './addressBook';
import type { Appearance } from './appearance';
import type { Connectivity } from './connectivity';
import type { DateTimePickerAdapter } from './dateTimePicker';
import type { Files } from './files';
import type { Links } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter } from './notifications';
import type { PhotoPicker, PhotoStorage } from './photos';
import type { SecureStorage } from './secureStorage';
import type { SqlConnection } from './sqlite';

/** The device capabilities that an entry point passes to `<App>`. */
export interface Adapters {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Sets the appearance of what the system draws: dialogs, pickers and scroll indicators. */
  setAppearance: (appearance: Appearance) => void;
  addressBook: AddressBook;
  connectivity: Connectivity;
  dateTimePicker: DateTimePickerAdapter;
  files: Files;
  links: Links;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  secureStorage: SecureStorage;
}
