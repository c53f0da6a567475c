export { ClientViewScreen as default } from "@empanel/app/screens/results/ClientViewScreen";
