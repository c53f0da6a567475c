import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import type { LoopbackServer } from "../model/startModelServer";

/** Starts a loopback SMTP server that reports the sign-in code in each message. */
export async function startMailServer(
  onCode: (email: string, code: string) => void,
): Promise<LoopbackServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, acknowledgeMessage) {
      const code = (await text(stream)).match(/code is (\d{6})/)?.[1] ?? "";
      for (const { address } of session.envelope.rcptTo) onCode(address, code);
      acknowledgeMessage();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
