import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export const ShareService = {
  textAction: { label: 'Share as text', icon: 'message' },

  shareText: (message) => Share.share({ message }),

  /** The name carries its extension, from which iOS learns the type. */
  async shareFile(name, mimeType, content) {
    const folder = sharedFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  /** The other app may read a file long after the share sheet has closed, so they stay until this. */
  async forgetFiles() {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  },
};
