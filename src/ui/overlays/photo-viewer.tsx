import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/components/icon-button';
import { motion, sizes, spacing } from '@/ui/theme/tokens';

const MAX_SCALE = 4;

function ZoomableImage({ uri }: { uri: string }): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) =>
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onFinalize(() => {
      if (scale.get() === 1) {
        offsetX.set(withSpring(0, motion.spring));
        offsetY.set(withSpring(0, motion.spring));
      }
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={uri}
            cachePolicy="memory"
            contentFit="contain"
            alt="Photo of the task"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export function PhotoViewer({ uri, onClose }: { uri: string; onClose: () => void }): ReactElement {
  const { top, left } = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.background}>
        <ZoomableImage uri={uri} />
        <View
          style={{ position: 'absolute', top: top + spacing.sm, left: left + sizes.pageGutter }}
        >
          <IconButton icon={XIcon} label="Close the photo" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
