export { CompareScreen as default } from "@empanel/app/screens/results/CompareScreen";
