export { RecorderScreen as default } from "@empanel/app/screens/rehearsal/RecorderScreen";
