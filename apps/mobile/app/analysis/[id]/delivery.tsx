export { DeliveryScreen as default } from "@empanel/app/screens/results/DeliveryScreen";
