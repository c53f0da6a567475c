import type { ReactNode } from "react";

import { type Fact, FactList } from "../../components/FactList";
import { SIMULATION_NOTICE } from "../../text/labels";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

const FACTS_BY_TOPIC: Record<string, Fact[]> = {
  Rehearse: [
    {
      icon: "videocam-outline",
      label: "Record or import",
      detail:
        "Stand the phone where the jury would sit, or import an MP4, MOV, M4A, MP3 or WAV in English. Turn on Do Not Disturb: a call ends the take, though what you recorded is kept.",
    },
    {
      icon: "swap-horizontal-outline",
      label: "Give them the other side",
      detail:
        "People who hear one side are easier to convince. A few sentences of the opposing argument make the reading more realistic.",
    },
    {
      icon: "chatbubbles-outline",
      label: "Prepare a witness",
      detail:
        "Choose Witness Testimony, put the camera on the witness and ask from off camera. The scores describe the witness, and the Questioning tab is about you.",
    },
    {
      icon: "people-outline",
      label: "Seat the jury you fear",
      detail:
        "Choose 3 to 12 jurors, or write your own from voir dire. You can add more later without recording again, up to 24.",
    },
  ],
  "Read the report": [
    {
      icon: "speedometer-outline",
      label: "50 is competent",
      detail:
        "Each juror rates four categories from 0 to 10, and the scores are their averages times 10. Tap a category to see who gave what.",
    },
    {
      icon: "play-outline",
      label: "Tap any quote",
      detail:
        "Every quote is checked against the transcript and plays from that moment. Drag along the trust line to move through the recording.",
    },
    {
      icon: "eye-outline",
      label: "Hand over the phone",
      detail:
        "Client View shows the jury’s split and reactions without your notes or the consultant’s advice.",
    },
    {
      icon: "alert-circle-outline",
      label: "Know the limits",
      detail: `${SIMULATION_NOTICE} They judge body language from still frames.`,
    },
  ],
  Improve: [
    {
      icon: "refresh-outline",
      label: "Try Again",
      detail:
        "The same jurors hear a new take fresh. Compare shows who changed their mind and which priorities you fixed. A few points either way can be chance.",
    },
    {
      icon: "card-outline",
      label: "What counts as an analysis",
      detail:
        "A new rehearsal, a new take or a set of added jurors each counts once. One that fails or is canceled doesn’t count.",
    },
  ],
};

export function GuideScreen(): ReactNode {
  return (
    <Screen>
      {Object.entries(FACTS_BY_TOPIC).map(([topic, facts]) => (
        <Section key={topic} title={topic}>
          <FactList facts={facts} />
        </Section>
      ))}
    </Screen>
  );
}
