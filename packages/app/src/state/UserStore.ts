import {
  type Account,
  type AnalysisRoute,
  CodedError,
  getErrorCode,
  type Plan,
  type Session,
} from "@empanel/shared";
import { event, observable } from "@legendapp/state";

import type { Services } from "../services/services";
import type { LibraryDatabase } from "./database/LibraryDatabase";
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  type Preferences,
  savePreferences,
} from "./preferences";

export interface UserState extends Preferences {
  hasApiKey: boolean;
}

export function getActiveRoute({ hasApiKey, isOwnKeyEnabled }: UserState): AnalysisRoute {
  return hasApiKey && isOwnKeyEnabled ? "byok" : "hosted";
}

export function getActivePlan(user: UserState): Plan {
  return getActiveRoute(user) === "byok" ? "byok" : (user.account?.plan ?? "free");
}

/** The session, the API key's presence and the preferences. Secrets stay in the keystore. */
export class UserStore {
  readonly state$ = observable<UserState>({ ...DEFAULT_PREFERENCES, hasApiKey: false });
  readonly sessionExpired$ = event();
  private readonly services: Services;
  private readonly database: LibraryDatabase;
  private token: string | null = null;

  constructor(services: Services, database: LibraryDatabase) {
    this.services = services;
    this.database = database;
  }

  getState(): UserState {
    return this.state$.peek();
  }

  async loadState(): Promise<void> {
    const { keystore } = this.services;
    this.token = await keystore.getSecret("sessionToken");
    const hasApiKey = (await keystore.getSecret("anthropicApiKey")) !== null;
    const preferences = await loadPreferences(this.database);
    this.state$.set({
      ...preferences,
      account: this.token ? preferences.account : null,
      hasApiKey,
    });
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    await savePreferences(this.database, changes);
    this.state$.set({ ...this.getState(), ...changes });
  }

  async startSession({ token, account }: Session): Promise<void> {
    await this.services.keystore.setSecret("sessionToken", token);
    this.token = token;
    await this.updatePreferences({ account, isOnboarded: true });
  }

  /** Runs `sendRequest` with the session token. A 401 ends the session and fires `sessionExpired$`. */
  async withToken<Result>(sendRequest: (token: string) => Promise<Result>): Promise<Result> {
    const { token } = this;
    if (!token) throw new CodedError("unauthorized", "there is no session token");
    try {
      return await sendRequest(token);
    } catch (error) {
      if (getErrorCode(error) === "unauthorized" && token === this.token) {
        await this.clearSession();
        this.sessionExpired$.fire();
      }
      throw error;
    }
  }

  refreshAccount(): Promise<Account> {
    return this.withToken(async (token) => {
      const account = await this.services.backend.getAccount(token);
      // A response that arrives after sign-out must not restore the account.
      if (token === this.token) await this.updatePreferences({ account });
      return account;
    });
  }

  /** Works offline: jobs and a token that the server could not be told to delete expire there. */
  async signOut(jobIdsToDelete: string[] = []): Promise<void> {
    const { token } = this;
    const { backend } = this.services;
    if (token) {
      Promise.allSettled(jobIdsToDelete.map((jobId) => backend.deleteJob(token, jobId)))
        .then(() => backend.deleteSession(token))
        .catch(() => {});
    }
    await this.clearSession();
  }

  async saveApiKey(apiKey: string): Promise<void> {
    await this.services.keystore.setSecret("anthropicApiKey", apiKey);
    await savePreferences(this.database, { isOwnKeyEnabled: true, isOnboarded: true });
    await this.loadState();
  }

  async deleteApiKey(): Promise<void> {
    await this.services.keystore.deleteSecret("anthropicApiKey");
    await this.loadState();
  }

  private async clearSession(): Promise<void> {
    this.token = null;
    await this.services.keystore.deleteSecret("sessionToken");
    await this.updatePreferences({ account: null });
  }
}
