export { NotFoundScreen as default } from "@empanel/app/screens/FailureScreen";
