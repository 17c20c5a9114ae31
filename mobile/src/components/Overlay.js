import { Modal, StyleSheet, View } from "react-native";
import { themedStyles } from "../theme/index.js";
import { useReducedMotion } from "../theme/motion.js";

/** The dimmed layer under a sheet or dialog. A tap on it, or the back button, closes it. */
export function Overlay({ label, visible = true, onClose, style, children }) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={isStill ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, style]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: "center", backgroundColor: palette.scrim },
}));
