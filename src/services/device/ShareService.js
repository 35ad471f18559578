import { getRandomValues, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const ShareService = {
  textAction: { label: 'Share as text', icon: 'chatbubble-outline' },

  shareText: (message) => Share.share({ message }),

  async shareCalendar(name, buildContent) {
    // The calendar library needs a global crypto, which Hermes lacks.
    globalThis.crypto ??= { getRandomValues, randomUUID };
    const file = new File(Paths.cache, `${name}.ics`);
    file.create({ overwrite: true });
    file.write(buildContent());
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },
};
