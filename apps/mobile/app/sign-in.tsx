export { SignInScreen as default } from "@empanel/app/screens/account/SignInScreen";
