export { ProcessingScreen as default } from "@empanel/app/screens/rehearsal/ProcessingScreen";
