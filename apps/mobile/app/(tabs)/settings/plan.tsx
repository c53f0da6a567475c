export { PlanScreen as default } from "@empanel/app/screens/settings/PlanScreen";
