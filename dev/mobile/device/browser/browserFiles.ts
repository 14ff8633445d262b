import { convertToJpeg } from "@rueda/mobile/src/device/native/convertToJpeg";
import type {
  DocumentPicker,
  FileSharing,
  PdfPrinter,
  PhotoPicker
} from "@rueda/mobile/src/device/types/files";
import { getDocumentAsync } from "expo-document-picker";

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
