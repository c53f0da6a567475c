import { type Keystore, SECRET_NAMES, type SecretName } from "@empanel/app/services/storage";
import { File, Paths } from "expo-file-system";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

async function deleteSecret(name: SecretName): Promise<void> {
  await deleteItemAsync(name);
  // iOS does not report a failed deletion.
  if ((await getItemAsync(name)) !== null) throw new Error(`secret ${name} remains after deletion`);
}

/** Keychain items survive an uninstall, and the marker file does not. */
async function deleteSecretsOfEarlierInstall(): Promise<void> {
  const installMarker = new File(Paths.document, "installed");
  if (installMarker.exists) return;
  for (const name of SECRET_NAMES) await deleteSecret(name);
  installMarker.write("");
}

export const keystore: Keystore = {
  async getSecret(name) {
    await deleteSecretsOfEarlierInstall();
    return getItemAsync(name);
  },
  async setSecret(name, value) {
    await deleteSecretsOfEarlierInstall();
    await setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  },
  deleteSecret,
};
