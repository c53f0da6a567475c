import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

export const planEnum = pgEnum("plan", ["free", "monthly", "annual"]);

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** `email:<address>` or `apple:<sub>`. */
  authProviderId: text().notNull().unique(),
  email: text(),
  plan: planEnum().notNull().default("free"),
  freeUsed: boolean().notNull().default(false),
  purchasedAt: timestamp({ withTimezone: true }),
  expiresAt: timestamp({ withTimezone: true }),
  /** The period to which `analysesThisPeriod` refers; it advances when quota is next consumed. */
  periodStart: timestamp({ withTimezone: true }),
  analysesThisPeriod: integer().notNull().default(0),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("sessions_user_id_index").on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Fixed-window counters that all instances share. */
export const counters = pgTable("counters", {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Deleted accounts that had used their free analysis. */
export const usedFreeTrials = pgTable("used_free_trials", { identityHash: text().primaryKey() });
