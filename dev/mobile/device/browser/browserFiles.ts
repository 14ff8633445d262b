import { convertToJpeg } from "@rueda/mobile/src/device/native/convertToJpeg";
import type {
  DocumentPicker,
  FileSharing,
  PdfPrinter,
  PhotoPicker,
  PhotoStorage
} from "@rueda/mobile/src/device/types/files";
import { getDocumentAsync } from "expo-document-picker";

const PHOTO_CACHE_NAME = "photos";

/** Downloads the file. */
export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  deleteCachedFiles: async () => {}
};

/** Opens the document in a tab with the print dialog, which can save it as a PDF. */
export const pdfPrinter: PdfPrinter = {
  async sharePdf({ html }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
    tab?.addEventListener("load", () => tab.print());
  }
};

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    return asset?.file ? { name: asset.name, uri: asset.uri, blob: asset.file } : null;
  }
};

/** Opens the file dialog for both sources. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const original = await documentPicker.pickDocument(["image/*"]);
    if (!original) return { status: "cancelled" };

    const uri = await convertToJpeg(original.uri);
    const response = await fetch(uri);
    return { status: "picked", photo: { name: "photo.jpg", uri, blob: await response.blob() } };
  }
};

/** Uses the Cache API, whose keys are URL paths. */
export const photoStorage: PhotoStorage = {
  async savePhoto({ blob }) {
    const key = `/${crypto.randomUUID()}.jpg`;
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.put(key, new Response(blob));
    return key;
  },
  async loadPhoto(key) {
    const blob = await (await caches.match(key))?.blob();
    return blob ? { name: "photo.jpg", uri: URL.createObjectURL(blob), blob } : null;
  },
  async deletePhoto(key) {
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.delete(key);
  },
  async deleteAllPhotos() {
    await caches.delete(PHOTO_CACHE_NAME);
  }
};
