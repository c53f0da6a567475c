export { ResultsScreen as default } from "@empanel/app/screens/results/ResultsScreen";
