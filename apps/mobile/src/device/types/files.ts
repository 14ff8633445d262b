export interface PickedFile {
  name: string;
  /** Local URI, for previews. */
  uri: string;
  /** Upload with `formData.append("file", file.blob, file.name)`. */
  blob: Blob;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
}

export type PhotoSource = "library" | "camera";

export type PhotoPickResult =
  | { status: "picked"; photo: PickedFile }
  | { status: "cancelled" }
  /** Camera only: the system library picker needs no permission. */
  | { status: "permission_denied" };

export interface PhotoPicker {
  /** The photo is a downscaled JPEG without metadata, whatever the original format. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/** Keeps picked photos across restarts. Persist the key, not a URI: iOS moves the app's files at each update. */
export interface PhotoStorage {
  /** Resolves with the key of the stored copy. */
  savePhoto(photo: PickedFile): Promise<string>;
  /** Resolves with null when no photo is stored under `key`. */
  loadPhoto(key: string): Promise<PickedFile | null>;
  /** Does nothing when no photo is stored under `key`. */
  deletePhoto(key: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** Opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the cached copies of every shared or picked file. */
  deleteCachedFiles(): Promise<void>;
}

export interface PdfDocument {
  /** Includes the `.pdf` extension. */
  fileName: string;
  html: string;
}

export interface PdfPrinter {
  /** Renders `html` to an A4 PDF and opens the system share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
