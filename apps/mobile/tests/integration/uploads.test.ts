// Other tests upload with Node's FormData and fetch. These use the FormData and the body conversion of a phone.
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { normalizeBodyInitAsync } from "expo/src/winter/fetch/RequestUtils";
import { readFileSync } from "node:fs";
import ReactNativeFormData from "react-native/Libraries/Network/FormData";

import { buildUploadRequest } from "../../src/api/client/buildUploadRequest";
import { sendRequest } from "../../src/api/client/sendRequest";
import { convertToJpeg } from "../../src/device/native/convertToJpeg";
import { documentPicker } from "../../src/device/native/documentPicker";
import { photoPicker } from "../../src/device/native/photoPicker";
import { photoStorage } from "../../src/device/native/photoStorage";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker");
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///IMG_1.heic" }] })
}));
jest.mock("../../src/device/native/convertToJpeg", () => ({ convertToJpeg: jest.fn() }));

const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
const nodeFetch = globalThis.fetch;

beforeAll(() => {
  globalThis.FormData = installFormDataPatch(ReactNativeFormData);
  globalThis.fetch = async (url, init) => {
    if (!(init?.body instanceof FormData)) return nodeFetch(url, init);
    const { body, overriddenHeaders } = await normalizeBodyInitAsync(init.body);
    return nodeFetch(url, {
      ...init,
      body,
      headers: { ...init.headers, ...Object.fromEntries(overriddenHeaders) }
    });
  };
});

async function writeCachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  return file.uri;
}

async function pickPhoto() {
  const content = new Uint8Array(readFileSync(require.resolve("../../assets/brand/icon.png")));
  convertToJpeg.mockResolvedValue(await writeCachedFile("converted.jpg", content));
  return (await photoPicker.pickPhoto("library")).photo;
}

function uploadFile(url, file) {
  return sendRequest(network.getUrl(), buildUploadRequest(url, file), fixtures.staff.accessToken);
}

test("the API decodes a picked photo", async () => {
  const result = await uploadFile("/photos", await pickPhoto());

  expect(result).toMatchObject({ data: { width: 1024, height: 1024 } });
});

test("the API decodes a photo from the photo storage", async () => {
  const key = await photoStorage.savePhoto(await pickPhoto());

  const result = await uploadFile("/photos", await photoStorage.loadPhoto(key));

  expect(result).toMatchObject({ data: { width: 1024, height: 1024 } });
});

test("the API imports a picked programme file", async () => {
  const { event } = await fixtures.createEventFixture();
  const uri = await writeCachedFile(
    "random.csv",
    `Date,Start,End,Title,Room\n${event.startDate},10:00,11:00,Guaguancó,Patio`
  );
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "Programa otoño.csv", uri }] });

  await uploadFile(`/events/${event.id}/programme/import`, await documentPicker.pickDocument(["text/csv"]));

  const { data: sessions } = await fixtures.staff.get(`/events/${event.id}/programme`);
  expect(sessions).toMatchObject([{ title: "Guaguancó" }]);
});

test("the conversion refuses a { uri } part, which React Native's own fetch accepts", async () => {
  const { name, uri } = await pickPhoto();

  const { error } = await uploadFile("/photos", { name, uri, blob: { name, uri, type: "image/jpeg" } });

  expect(error.message).toContain("Unsupported FormDataPart");
});
