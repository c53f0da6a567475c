export { RenameScreen as default } from "@empanel/app/screens/library/RenameScreen";
