export { TabsLayout as default } from "@empanel/app/navigation/TabLayouts";
