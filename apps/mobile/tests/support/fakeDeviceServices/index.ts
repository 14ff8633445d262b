import { jest } from "@jest/globals";
import { randomUUID } from "node:crypto";
import { Fragment } from "react";
import type { DeviceServices } from "../../../src/device/DeviceServices";
import type { Biometrics } from "../../../src/device/types/authentication";
import type { DocumentPicker, PhotoPicker, PickedFile, SharedFile } from "../../../src/device/types/files";
import type { Haptics } from "../../../src/device/types/system";
import { createFakeNotifications } from "./createFakeNotifications";
import { createFakePermission } from "./createFakePermission";
import { FakeDateTimePicker, FakeMapView, FakeScannerView, viewControls } from "./fakeViews";

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/**
 * The services of one simulated phone. Methods are Jest mocks: assert on their calls, or change a result
 * with `mockResolvedValue`. By default, biometrics are unavailable and both pickers are cancelled.
 */
export function createFakeDeviceServices() {
  const storedItems = new Map<string, string>();
  const storedPhotos = new Map<string, PickedFile>();
  const keepAwakeTags = new Set<string>();

  const services = {
    tokenStorage: {
      getItem: jest.fn(async (key: string) => storedItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => void storedItems.set(key, value)),
      removeItem: jest.fn(async (key: string) => void storedItems.delete(key))
    },
    biometrics: {
      isAvailable: jest.fn<Biometrics["isAvailable"]>(async () => false),
      authenticate: jest.fn<Biometrics["authenticate"]>(async () => "success")
    },
    calendar: { replaceEntries: jest.fn<DeviceServices["calendar"]["replaceEntries"]>(async () => "saved") },
    checkoutBrowser: {
      openCheckout: jest.fn<DeviceServices["checkoutBrowser"]["openCheckout"]>(async () => {}),
      takeLaunchReturnUrl: jest.fn<DeviceServices["checkoutBrowser"]["takeLaunchReturnUrl"]>(() => null)
    },
    pdfPrinter: { sharePdf: jest.fn<DeviceServices["pdfPrinter"]["sharePdf"]>(async () => {}) },
    fileSharing: {
      shareFile: jest.fn<DeviceServices["fileSharing"]["shareFile"]>(async () => {}),
      deleteCachedFiles: jest.fn(async () => {})
    },
    documentPicker: { pickDocument: jest.fn<DocumentPicker["pickDocument"]>(async () => null) },
    photoPicker: { pickPhoto: jest.fn<PhotoPicker["pickPhoto"]>(async () => ({ status: "cancelled" })) },
    photoStorage: {
      savePhoto: jest.fn(async (photo: PickedFile) => {
        const key = `${randomUUID()}.jpg`;
        storedPhotos.set(key, photo);
        return key;
      }),
      loadPhoto: jest.fn(async (key: string) => storedPhotos.get(key) ?? null),
      deletePhoto: jest.fn(async (key: string) => void storedPhotos.delete(key)),
      deleteAllPhotos: jest.fn(async () => storedPhotos.clear())
    },
    notifications: createFakeNotifications(),
    location: {
      ...createFakePermission(),
      getCurrentPosition: jest.fn(async () => ({ lat: 38.5342, lng: -0.1314 }))
    },
    brightness: { maximizeBrightness: jest.fn(async () => {}), restoreBrightness: jest.fn(async () => {}) },
    scanner: { ...createFakePermission(), View: FakeScannerView },
    clipboard: { copyText: jest.fn(async () => {}) },
    haptics: { playFeedback: jest.fn<Haptics["playFeedback"]>() },
    keepAwake: {
      acquireLock: jest.fn(async (tag: string) => void keepAwakeTags.add(tag)),
      releaseLock: jest.fn(async (tag: string) => void keepAwakeTags.delete(tag))
    },
    links: {
      openUrl: jest.fn<DeviceServices["links"]["openUrl"]>(async () => {}),
      shareText: jest.fn<DeviceServices["links"]["shareText"]>(async () => {}),
      openSettings: jest.fn(async () => {})
    },
    uncaughtErrors: {
      subscribeToErrors: jest.fn<DeviceServices["uncaughtErrors"]["subscribeToErrors"]>(() => () => {})
    },
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    SafeAreaProvider: Fragment,
    generateUuid: (): string => randomUUID()
  } satisfies DeviceServices;

  return { ...services, ...viewControls, storedItems, storedPhotos, keepAwakeTags };
}

export function createPickedFile(name: string, mimeType: string, content: SharedFile["content"]): PickedFile {
  return { name, uri: `file:///picked/${name}`, blob: new Blob([content], { type: mimeType }) };
}
