export { ReviewScreen as default } from "@empanel/app/screens/rehearsal/ReviewScreen";
