import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import type { FileSharing } from "../types/files";
import { sanitizeFileName } from "./sanitizeFileName";

const SHARED_DIRECTORY_NAME = "SharedFiles";
/** Subdirectories of the cache where the Expo modules of the same names write their results. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, sanitizeFileName(fileName));
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  }
};
