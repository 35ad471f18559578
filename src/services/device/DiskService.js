import AsyncStorage from '@react-native-async-storage/async-storage';
import { settings } from '../../config/settings';
import { BrowserTabs } from './disk/BrowserTabs';
import { createDisk } from './disk/createDisk';

// The prefix never changes: a new format converts values where they lie, so that no upgrade can
// orphan the session. With the server in it, one project's data never reaches another.
export const DiskService = createDisk(AsyncStorage, `foothold|1|${settings.url}|`, {
  isShared: BrowserTabs.shareStorage,
});
