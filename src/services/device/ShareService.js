import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const ShareService = {
  textAction: { label: 'Share as text', icon: 'message' },

  shareText: (message) => Share.share({ message }),

  /** The name carries its extension, from which iOS learns the type. */
  async shareFile(name, mimeType, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
