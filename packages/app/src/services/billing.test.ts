import { FakePhone } from "@empanel/dev/fakes/FakePhone";
import { expect, it } from "vitest";

import { getErrorMessage } from "../text/errorMessages";
import { createInvoiceBilling } from "./billing";

it("answers a purchase with the contact address", async () => {
  const { backend, keystore } = new FakePhone();

  const message = await createInvoiceBilling(backend, keystore, "sales@firm.example")
    .purchase("annual")
    .catch(getErrorMessage);

  expect(message).toContain("write to sales@firm.example");
});
