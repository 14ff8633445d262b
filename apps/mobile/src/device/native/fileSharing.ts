import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import type { FileSharing } from "../types/files";

const SHARED_DIRECTORY_NAME = "SharedFiles";
/** Subdirectories of the cache where the Expo modules of the same names write their results. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];
/** A file name can contain an event's name, which staff choose freely. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName.replace(RESERVED_CHARACTERS, "-"));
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
