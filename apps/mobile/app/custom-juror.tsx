export { CustomJurorScreen as default } from "@empanel/app/screens/rehearsal/CustomJurorScreen";
