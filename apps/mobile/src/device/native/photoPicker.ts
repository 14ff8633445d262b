import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker } from "../types/files";
import { convertToJpeg } from "./convertToJpeg";

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === "camera") {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: "permission_denied" };
    }

    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: "images" });
    const asset = assets?.[0];
    if (!asset) return { status: "cancelled" };

    const file = new File(await convertToJpeg(asset.uri));
    return { status: "picked", photo: { name: file.name, uri: file.uri, blob: file } };
  }
};
