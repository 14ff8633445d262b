import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import type { FileSharing } from "../types/files";

// File names can contain event names and receipt numbers such as "2027/0042".
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, "-"));
    file.create({ overwrite: true });
    await file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  }
};
