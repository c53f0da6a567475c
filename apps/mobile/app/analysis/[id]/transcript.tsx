export { TranscriptScreen as default } from "@empanel/app/screens/results/TranscriptScreen";
