import type { RecordingKind } from "@empanel/shared";
import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import type { RecorderPermission } from "../../services/recorder";
import { EmptyState, type EmptyStateProps } from "../../ui/EmptyState";
import { QueryContent } from "../../ui/QueryContent";
import { Screen } from "../../ui/Screen";

const EXPLANATIONS: Record<RecorderPermission, EmptyStateProps> = {
  camera: {
    icon: "videocam-off-outline",
    title: "Camera access is off",
    message:
      "Jurors need the camera to see posture, gestures and eye contact. Allow it in Settings, or record audio only.",
  },
  microphone: {
    icon: "mic-off-outline",
    title: "Microphone access is off",
    message: "Jurors need to hear the rehearsal. Allow the microphone in Settings, then come back.",
  },
};

export function PermissionGate({
  kind,
  children,
}: PropsWithChildren<{ kind: RecordingKind }>): ReactNode {
  const { recorder, device } = useRuntime().services;
  const query = useQuery({
    queryKey: ["missingPermission", kind],
    // The first run prompts. Later runs, on each return to the app, only check.
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined
        ? recorder.requestPermissions(kind)
        : recorder.checkPermissions(kind),
    gcTime: 0,
  });

  return (
    <QueryContent query={query}>
      {(missingPermission) =>
        missingPermission ? (
          <Screen>
            <EmptyState
              {...EXPLANATIONS[missingPermission]}
              action={{ label: "Open Settings", onPress: () => device.openSystemSettings() }}
            />
          </Screen>
        ) : (
          children
        )
      }
    </QueryContent>
  );
}
