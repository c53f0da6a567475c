export { OnboardingScreen as default } from "@empanel/app/screens/account/OnboardingScreen";
