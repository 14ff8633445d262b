import { File } from "expo-file-system";
import * as Print from "expo-print";
import type { PdfPrinter } from "../types/files";
import { fileSharing } from "./fileSharing";

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async sharePdf({ fileName, html }) {
    // expo-print chooses a random file name, so the content is shared as a copy named fileName.
    const { uri } = await Print.printToFileAsync({ html, ...A4_SIZE_POINTS });
    const printedFile = new File(uri);
    const content = await printedFile.bytes();
    printedFile.delete();
    await fileSharing.shareFile({ fileName, mimeType: "application/pdf", content });
  }
};
