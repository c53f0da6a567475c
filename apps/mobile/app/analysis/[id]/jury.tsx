export { JuryBuilderScreen as default } from "@empanel/app/screens/rehearsal/JuryBuilderScreen";
