export { PrivacyScreen as default } from "@empanel/app/screens/settings/PrivacyScreen";
