export { ApiKeyScreen as default } from "@empanel/app/screens/account/ApiKeyScreen";
