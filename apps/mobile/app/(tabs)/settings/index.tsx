export { SettingsScreen as default } from "@empanel/app/screens/settings/SettingsScreen";
