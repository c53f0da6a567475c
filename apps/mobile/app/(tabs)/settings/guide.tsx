export { GuideScreen as default } from "@empanel/app/screens/settings/GuideScreen";
