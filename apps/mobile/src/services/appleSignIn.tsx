import type { AppleSignIn } from "@empanel/app/services/services";
import { CodedError } from "@empanel/shared";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

const BUTTON_HEIGHT = 50;

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === "dark" ? WHITE : BLACK;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken } = await signInAsync({
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return identityToken ? { identityToken, nonce } : null;
    } catch (cause) {
      if (cause instanceof Error && "code" in cause && cause.code === "ERR_REQUEST_CANCELED")
        return null;
      throw new CodedError("invalid_apple_token", "signInAsync failed", { cause });
    }
  },
};
