export { TryAgainScreen as default } from "@empanel/app/screens/rehearsal/TryAgainScreen";
