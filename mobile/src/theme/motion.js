import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useMotion = create(() => ({ isReduced: false }));
const remember = (isReduced) => useMotion.setState({ isReduced });

AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export const useReducedMotion = () => useMotion((state) => state.isReduced);
