export { SettingsLayout as default } from "@empanel/app/navigation/TabLayouts";
