export { SubscribeScreen as default } from "@empanel/app/screens/account/SubscribeScreen";
