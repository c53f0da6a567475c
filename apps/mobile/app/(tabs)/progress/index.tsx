export { ProgressScreen as default } from "@empanel/app/screens/library/ProgressScreen";
