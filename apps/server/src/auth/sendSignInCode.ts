import { CodedError, SIGN_IN_CODE_LIFETIME_MINUTES } from "@empanel/shared";
import { createTransport } from "nodemailer";

import type { Config } from "../config";

export async function sendSignInCode(config: Config, email: string, code: string): Promise<void> {
  try {
    await createTransport(config.EMPANEL_SMTP_URL).sendMail({
      from: config.EMPANEL_MAIL_FROM,
      to: email,
      subject: "Your Empanel sign-in code",
      text: [
        `Your Empanel sign-in code is ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join("\n\n"),
    });
  } catch (cause) {
    throw new CodedError("mail_unavailable", "the SMTP server did not accept the message", {
      cause,
    });
  }
}
