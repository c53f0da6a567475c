export { TakeawaysScreen as default } from "@empanel/app/screens/results/TakeawaysScreen";
