export { DraftSetupScreen as default } from "@empanel/app/screens/rehearsal/DraftSetupScreen";
