import { createAuthorizationHeaders } from "@empanel/app/services/httpBackend";
import type { Services } from "@empanel/app/services/services";
import { App } from "@empanel/mobile/App";
import axios from "axios";
import { type ReactNode, Suspense, use } from "react";
import { Platform, View } from "react-native";

import { FakeBilling } from "../fakes/FakeBilling";
import { DevelopmentBar } from "./DevelopmentBar";
import { API_URL, CONTACT_EMAIL } from "./settings";

/** The imports are dynamic, because each set of services fails to load on the other platform. */
async function createPlatformServices(): Promise<Services> {
  if (Platform.OS === "web") {
    const { createPreviewServices } = await import("./preview/previewServices");
    return createPreviewServices();
  } else {
    const { createNativeServices } = await import("@empanel/mobile/nativeServices");
    return createNativeServices({ apiUrl: API_URL, contactEmail: CONTACT_EMAIL });
  }
}

async function createDevelopmentServices(): Promise<Services & { billing: FakeBilling }> {
  const services = await createPlatformServices();
  const billing = new FakeBilling(services.billing, async (subscription) => {
    const token = await services.keystore.getSecret("sessionToken");
    await axios.post(`${API_URL}/dev/subscription`, subscription, {
      headers: createAuthorizationHeaders(token ?? ""),
    });
  });
  return { ...services, billing };
}

const servicesPromise = createDevelopmentServices();

function LoadedApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <View style={{ flex: 1 }}>
      <DevelopmentBar billing={services.billing} />
      <App services={services} />
    </View>
  );
}

export function DevelopmentApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
