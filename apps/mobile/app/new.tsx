export { NewAnalysisScreen as default } from "@empanel/app/screens/rehearsal/NewAnalysisScreen";
