import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useRuntime, useUser } from "../../hooks/useRuntime";
import { deleteAccount } from "../../state/deletion";
import { Button } from "../../ui/Button";
import { ListCard } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { SignInPrompt } from "./SignInPrompt";

export function AccountSection(): ReactNode {
  const runtime = useRuntime();
  const { account } = useUser();
  const [openSheet, setOpenSheet] = useState<"signOut" | "deleteAccount" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }
  function openDeleteAllData(): void {
    closeSheet();
    router.navigate("/delete-data");
  }

  if (!account) return <SignInPrompt />;
  return (
    <Section title="Account">
      <ListCard>
        <ListRow
          icon="log-out-outline"
          label="Sign Out"
          detail={account.email ?? "Signed in with Apple"}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon="person-remove-outline"
          label="Delete Account"
          isDestructive
          onPress={() => setOpenSheet("deleteAccount")}
        />
      </ListCard>
      {openSheet === "signOut" && (
        <ConfirmSheet
          title="Sign out?"
          message="Your Library stays on this phone, and anyone who opens Empanel can read it."
          confirmLabel="Sign Out and Keep Library"
          onConfirm={() => runtime.userStore.signOut()}
          onClose={closeSheet}
        >
          <Button variant="secondary" label="Delete All Data Instead" onPress={openDeleteAllData} />
        </ConfirmSheet>
      )}
      {openSheet === "deleteAccount" && (
        <ConfirmSheet
          title="Delete your account?"
          message="Your sign-in and any remaining subscription are removed for good. Your Library stays on this phone."
          confirmLabel="Delete My Account"
          onConfirm={() => deleteAccount(runtime)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
