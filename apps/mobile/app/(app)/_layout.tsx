export { SignedInLayout as default } from "../../src/navigation/SignedInLayout";

/** A screen that is opened from a link has the tabs below it in the stack. */
export const unstable_settings = { anchor: "(tabs)" };
