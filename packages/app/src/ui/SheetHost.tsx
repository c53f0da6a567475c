import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

export const openSheetCount$ = observable(0);

/** Hides `children` from screen readers while a sheet covers them. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const hasOpenSheet = useValue(openSheetCount$) > 0;
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
