import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPicker } from "../types/files";

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { name: asset.name, uri: asset.uri, blob: new File(asset.uri) } : null;
  }
};
