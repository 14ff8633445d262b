import { Platform } from "react-native";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

export const DateTimePicker = Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker;
