import Constants from "expo-constants";

/** A phone reaches the API on the host that served its bundle. */
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";

export const API_URL = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
export const FAKE_MODEL_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_FAKE_MODEL_PORT}`;
export const IS_ENGINE_CANNED = process.env.EXPO_PUBLIC_IS_ENGINE_CANNED !== "false";
export const CONTACT_EMAIL = "billing@empanel.example";
