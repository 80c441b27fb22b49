import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS, useColors } from '../theme/tokens';

type Props = PropsWithChildren<{
  label: string;
  onClose: () => void;
  /** Places the content on the screen. */
  style: StyleProp<ViewStyle>;
}>;

/**
 * The layer under dialogs and sheets, open while mounted. It fades by itself
 * because iOS drops a modal that opens during another's system animation.
 */
export function Overlay({
  label,
  onClose,
  style,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: MOTION_MS }));
  }, [opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.scrim }, fade]}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
