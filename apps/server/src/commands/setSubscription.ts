import { emailSchema, subscriptionPlanSchema } from "@empanel/shared";
import { z } from "zod";

import { setSubscription } from "../account/setSubscription";
import { getUser, upsertEmailUser } from "../account/users";
import { configSchema, parseEnvironment } from "../config";
import { openDatabase } from "../db/openDatabase";
import { exitWithError } from "../lifecycle";

const USAGE = "Usage: npm run set-subscription -- EMAIL PLAN EXPIRY";

const argumentsSchema = z.object({
  EMAIL: z.union([z.uuid(), emailSchema], "must be an email address or an account id"),
  PLAN: subscriptionPlanSchema,
  EXPIRY: z.iso.date("must be a date in the form YYYY-MM-DD"),
});

async function main(): Promise<void> {
  const [EMAIL, PLAN, EXPIRY] = process.argv.slice(2);
  const { data, error } = argumentsSchema.safeParse({ EMAIL, PLAN, EXPIRY });
  if (error) throw new Error(`${USAGE}\n${z.prettifyError(error)}`);

  const { DATABASE_URL } = parseEnvironment(configSchema.pick({ DATABASE_URL: true }), process.env);
  const database = await openDatabase(DATABASE_URL);
  const user = data.EMAIL.includes("@")
    ? await upsertEmailUser(database, data.EMAIL)
    : await getUser(database, data.EMAIL);
  const account = await setSubscription(database, user, {
    plan: data.PLAN,
    expiresAt: new Date(`${data.EXPIRY}T23:59:59Z`),
  });
  console.log(JSON.stringify(account, null, 2));
  await database.$client.end();
}

main().catch(exitWithError);
