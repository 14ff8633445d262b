import { Image } from "expo-image";

/** The app icon with rounded corners. It is decorative: pair it with the app's name. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      source={require("../../../assets/brand/mark.svg")}
      accessible={false}
      alt=""
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
