import { useValue } from "@legendapp/state/react";
import { createContext, use } from "react";

import type { Runtime } from "../state/runtime";
import type { UserState } from "../state/UserStore";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside AppProvider");
  return runtime;
}

export function useUser(): UserState {
  return useValue(useRuntime().userStore.state$);
}
