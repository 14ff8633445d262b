import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import * as fc from "fast-check";
import { documentPicker } from "../../src/device/native/documentPicker";
import { fileSharing } from "../../src/device/native/fileSharing";
import { pdfPrinter } from "../../src/device/native/pdfPrinter";
import { photoPicker } from "../../src/device/native/photoPicker";
import { photoStorage } from "../../src/device/native/photoStorage";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));
jest.mock("expo-image-picker");
jest.mock("expo-print");
jest.mock("expo-sharing");

const csvFile = { fileName: "bookings.csv", mimeType: "text/csv", content: "name\nMuñoz" };

async function createCachedFile(path, content) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => jest.clearAllMocks());

describe("fileSharing", () => {
  test("shares content under fileName with its mimeType", async () => {
    await fileSharing.shareFile(csvFile);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/bookings\.csv$/), {
      mimeType: "text/csv"
    });
    expect(await getSharedFile().text()).toBe("name\nMuñoz");
  });

  test("overwrites an earlier file of the same name", async () => {
    await fileSharing.shareFile(csvFile);

    await fileSharing.shareFile({ ...csvFile, content: "name" });

    expect(await getSharedFile().text()).toBe("name");
  });

  test.each([
    ["Salsa/Bachata.csv", "Salsa-Bachata.csv"],
    ["Salsa [2027].csv", "Salsa -2027.csv"],
    ["Cádiz (otoño) 2.0.csv", "Cádiz (otoño) 2.0.csv"],
    ["💃.csv", "Rueda.csv"]
  ])("shares fileName %s as %s", async (fileName, expectedName) => {
    await fileSharing.shareFile({ ...csvFile, fileName });

    expect(getSharedFile().name).toBe(expectedName);
  });

  describe("for any fileName", () => {
    const baseNames = fc.oneof(
      ...["binary-ascii", "binary", "grapheme"].map((unit) =>
        fc.string({ unit, maxLength: 200, size: "max" })
      )
    );

    function assertSharedFile(checkFile) {
      return fc.assert(
        fc.asyncProperty(baseNames, async (baseName) => {
          await fileSharing.shareFile({ ...csvFile, fileName: `${baseName}.csv` });
          checkFile(getSharedFile());
        })
      );
    }

    test("the URI ends in one segment that java.net.URI accepts, with the extension", () =>
      assertSharedFile(({ uri }) => expect(uri).toMatch(/\/SharedFiles\/([\w.!~*'()-]|%[\dA-F]{2})+\.csv$/)));

    test("the name has at most 255 bytes", () =>
      assertSharedFile(({ name }) => expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)));
  });

  test("deletes shared and picked files but no other cache entry", async () => {
    await fileSharing.shareFile(csvFile);
    const photo = await createCachedFile("ImagePicker/photo.heic", "photo");
    const font = await createCachedFile("font.ttf", "font");

    await fileSharing.deleteCachedFiles();

    expect([getSharedFile().exists, photo.exists, font.exists]).toEqual([false, false, true]);
  });
});

describe("pdfPrinter", () => {
  const receipt = { fileName: "receipt-42.pdf", html: "<p>Receipt</p>" };

  beforeEach(() => printToFileAsync.mockImplementation(() => createCachedFile("Print/random.pdf", "%PDF")));

  test("prints at A4 size", async () => {
    await pdfPrinter.sharePdf(receipt);

    expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p>Receipt</p>", width: 595, height: 842 });
  });

  test("shares the PDF under fileName", async () => {
    await pdfPrinter.sharePdf(receipt);

    expect(getSharedFile().name).toBe("receipt-42.pdf");
    expect(await getSharedFile().text()).toBe("%PDF");
  });
});

describe("documentPicker", () => {
  test("returns a File, which expo/fetch accepts as a FormData part", async () => {
    const { uri } = await createCachedFile("DocumentPicker/random.csv", "title");
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "programa.csv", uri }] });

    expect(await documentPicker.pickDocument(["text/csv"])).toEqual({
      name: "programa.csv",
      uri,
      blob: expect.any(File)
    });
  });

  test("returns null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument(["text/csv"])).toBeNull();
  });
});

describe("photoPicker", () => {
  test("converts a HEIC photo to a JPEG of at most 2048 pixels", async () => {
    const image = {
      saveAsync: ({ format }) => createCachedFile(`converted.${format}`, "photo"),
      release() {}
    };
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///IMG_1.heic" }] });

    const { photo } = await photoPicker.pickPhoto("library");

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///IMG_1.heic", {
      maxWidth: 2048,
      maxHeight: 2048
    });
    expect(photo).toMatchObject({ name: "converted.jpeg", blob: expect.any(File) });
  });

  test("reports a cancelled camera", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "cancelled" });
  });

  test("does not open the camera without its permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "permission_denied" });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe("photoStorage", () => {
  const savePhoto = async () =>
    photoStorage.savePhoto(await createCachedFile("ImageManipulator/1.jpg", "photo"));

  test("loads a saved photo after the cache is emptied", async () => {
    const key = await savePhoto();

    await fileSharing.deleteCachedFiles();

    const { blob } = await photoStorage.loadPhoto(key);
    expect(await blob.text()).toBe("photo");
  });

  test("deletePhoto removes only the photo under its key", async () => {
    const keys = [await savePhoto(), await savePhoto()];

    await photoStorage.deletePhoto(keys[0]);

    expect(await Promise.all(keys.map(photoStorage.loadPhoto))).toEqual([null, expect.anything()]);
  });

  test("deleteAllPhotos removes every photo", async () => {
    const keys = [await savePhoto(), await savePhoto()];

    await photoStorage.deleteAllPhotos();

    expect(await Promise.all(keys.map(photoStorage.loadPhoto))).toEqual([null, null]);
  });
});
