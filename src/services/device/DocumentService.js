import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const DocumentService = {
  /** Resolves `{ name, size, readBytes }`, or null when nothing is chosen. */
  async pickSheet() {
    // Apps label a CSV file in many ways, and a filter by type would grey some of them out.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },
};
