export { ProgressLayout as default } from "@empanel/app/navigation/TabLayouts";
