export { LibraryLayout as default } from "@empanel/app/navigation/TabLayouts";
