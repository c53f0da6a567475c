import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "../ui/ConfirmSheet";

interface LeaveGuardProps {
  title: string;
  message: string;
  confirmLabel: string;
}

/** While rendered, asks before the back button or gesture leaves the screen. */
export function LeaveGuard(props: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...props}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function UnsavedChangesGuard(): ReactNode {
  return (
    <LeaveGuard
      title="Discard what you typed?"
      message="It hasn’t been saved."
      confirmLabel="Discard"
    />
  );
}
