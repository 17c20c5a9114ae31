import { useDeferredValue } from "react";

/** A new screen answers its tap with its frame, and its costlier parts follow. */
export const useIsFirstFrame = () => useDeferredValue(false, true);

export const AfterFirstFrame = ({ children }) => (useIsFirstFrame() ? null : children);
