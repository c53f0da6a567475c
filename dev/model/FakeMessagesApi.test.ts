import { DEFAULT_MODEL_ID } from "@empanel/analysis/model/modelClient";
import { expect, it } from "vitest";

import { FakeMessagesApi } from "./FakeMessagesApi";

const USER_MESSAGE = { role: "user", content: "Hello" };

it.each([
  ["temperature", { temperature: 0 }],
  ["disabled thinking", { thinking: { type: "disabled" } }],
  ["assistant prefill", { messages: [USER_MESSAGE, { role: "assistant", content: "{" }] }],
  ["an audio block", { messages: [{ role: "user", content: [{ type: "audio" }] }] }],
])("answers 400 to %s, as the real API does", async (_name, overrides) => {
  const request = {
    model: DEFAULT_MODEL_ID,
    max_tokens: 1,
    messages: [USER_MESSAGE],
    ...overrides,
  };

  await expect(new FakeMessagesApi().createClient().messages.create(request)).rejects.toMatchObject(
    { status: 400 },
  );
});
