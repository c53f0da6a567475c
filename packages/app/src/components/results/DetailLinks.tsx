import type { Analysis } from "@empanel/shared";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { getAnalysisHref, getCompareHref } from "../../navigation/routes";
import { AppText } from "../../ui/AppText";
import { PressableCard } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { Column, Grid } from "../../ui/layout";

interface DetailLink {
  label: string;
  icon: IconName;
  href: Href;
}

function listDetailLinks({ id, parentAnalysisId }: Analysis): DetailLink[] {
  const links: DetailLink[] = [
    { label: "Transcript", icon: "document-text-outline", href: getAnalysisHref(id, "transcript") },
    { label: "Delivery", icon: "pulse-outline", href: getAnalysisHref(id, "delivery") },
    { label: "Takeaways", icon: "bulb-outline", href: getAnalysisHref(id, "takeaways") },
    { label: "Objections", icon: "hand-right-outline", href: getAnalysisHref(id, "objections") },
    { label: "Client View", icon: "people-outline", href: getAnalysisHref(id, "client") },
  ];
  if (parentAnalysisId)
    links.push({
      label: "Compare",
      icon: "git-compare-outline",
      href: getCompareHref(parentAnalysisId, id),
    });
  return links;
}

export function DetailLinks({ analysis }: { analysis: Analysis }): ReactNode {
  return (
    <Grid minColumnWidth={100}>
      {listDetailLinks(analysis).map(({ label, icon, href }) => (
        <PressableCard key={label} aria-label={label} onPress={() => router.navigate(href)}>
          <Column gap="xs" isCentered>
            <Icon name={icon} size={22} color="primary" />
            <AppText variant="label" isCentered>
              {label}
            </AppText>
          </Column>
        </PressableCard>
      ))}
    </Grid>
  );
}
