import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { PhotoStorage } from "../types/files";

/** In the document directory, because the system can empty the cache directory while the app is closed. */
function getDirectory(): Directory {
  return new Directory(Paths.document, "StoredPhotos");
}

export const photoStorage: PhotoStorage = {
  async savePhoto({ uri }) {
    const key = `${randomUUID()}.jpg`;
    getDirectory().create({ idempotent: true });
    await new File(uri).copy(new File(getDirectory(), key));
    return key;
  },

  async loadPhoto(key) {
    const file = new File(getDirectory(), key);
    return file.exists ? { name: key, uri: file.uri, blob: file } : null;
  },

  async deletePhoto(key) {
    const file = new File(getDirectory(), key);
    if (file.exists) file.delete();
  },

  async deleteAllPhotos() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  }
};
