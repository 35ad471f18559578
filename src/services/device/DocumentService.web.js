import { getDocumentAsync } from 'expo-document-picker';

const TYPES = ['.csv', '.tsv', '.txt', '.xlsx'];

export const DocumentService = {
  async pickSheet() {
    const { canceled, assets } = await getDocumentAsync({ type: TYPES, base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
