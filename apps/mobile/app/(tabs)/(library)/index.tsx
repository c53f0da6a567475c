export { LibraryScreen as default } from "@empanel/app/screens/library/LibraryScreen";
