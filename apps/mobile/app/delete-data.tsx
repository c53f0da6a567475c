export { DeleteDataScreen as default } from "@empanel/app/screens/settings/DeleteDataScreen";
