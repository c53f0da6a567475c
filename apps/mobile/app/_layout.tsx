export { RootLayout as default } from "@empanel/app/navigation/RootLayout";

// A screen that a link opens gets the tabs beneath it, so that it has a way back.
export const unstable_settings = { anchor: "(tabs)" };
