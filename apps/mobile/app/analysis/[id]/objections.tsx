export { ObjectionsScreen as default } from "@empanel/app/screens/results/ObjectionsScreen";
