import type { ReactNode } from "react";

import { CONSENT_FACTS, STORAGE_FACTS } from "../../components/account/privacyFacts";
import { FactList } from "../../components/FactList";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <Section title="During an analysis">
        <FactList facts={CONSENT_FACTS} />
      </Section>
      <Section title="The rest of the time">
        <FactList facts={STORAGE_FACTS} />
      </Section>
    </Screen>
  );
}
