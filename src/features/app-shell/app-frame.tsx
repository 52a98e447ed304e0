import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppStatus } from '@/state/app-status';
import { useParentMode } from '@/state/parent-mode';
import { InputListenerContext } from '@/ui/input-listener';
import { AfterFirstFrame } from '@/ui/layout/after-first-frame';
import { FeedbackProvider } from '@/ui/overlays/feedback';
import { SheetProvider } from '@/ui/overlays/sheet-provider';

import { AppTheme } from './app-theme';
import { BackgroundTasks } from './background-tasks';
import { RootNavigator } from './root-navigator';
import { StaleDataBanner } from './stale-data-banner';

export function AppFrame(): ReactElement {
  const { themeName, family } = useAppStatus();
  const { recordInput } = useParentMode();

  /** Records input and returns `false`, so that the responder does not change. */
  function observeTouch(): boolean {
    recordInput();
    return false;
  }

  return (
    <AppTheme themeName={themeName} colorScheme={family?.colorScheme}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
            <InputListenerContext value={recordInput}>
              <FeedbackProvider>
                <SheetProvider>
                  <RootNavigator />
                  <StaleDataBanner />
                </SheetProvider>
              </FeedbackProvider>
            </InputListenerContext>
          </View>
        </KeyboardProvider>
      </GestureHandlerRootView>
      <AfterFirstFrame>
        <BackgroundTasks />
      </AfterFirstFrame>
    </AppTheme>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
