import { Button } from "@empanel/app/ui/Button";
import type { ReactNode } from "react";

export function FakeAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button variant="secondary" icon="logo-apple" label="Continue with Apple" onPress={onPress} />
  );
}
