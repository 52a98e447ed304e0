import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useFeedback } from './feedback';

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the sheets, and hides the screens behind an open one from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const { hideToast } = useFeedback();
  const registerSheet = useCallback(() => {
    // An earlier toast would cover the sheet's controls.
    hideToast();
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [hideToast]);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* Without `collapsable`, a change of `aria-hidden` would move every screen to a new native parent. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
