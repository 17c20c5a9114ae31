import { randomUUID } from "expo-crypto";
import { useShallow } from "zustand/react/shallow";
import { createSetting } from "./createSetting.js";

export const profileSetting = createSetting("profile", {
  id: null,
  reason: "self",
  strictness: "strict",
  dairyFree: false,
  disclaimerAcceptedAt: null,
  userId: null,
  email: null,
  sundayReminder: false,
  checkInReminder: false,
  lastActiveAt: null,
});

const dietOf = ({ strictness, dairyFree, reason }) => ({ strictness, dairyFree, reason });

/** The part of the profile that guidance depends on; its identity changes only with it. */
export const useProfile = () => profileSetting.useValue(useShallow(dietOf));

export const useIsOnboarded = () => profileSetting.useValue((profile) => profile.id !== null);

export const acceptDisclaimer = () =>
  profileSetting.update({ disclaimerAcceptedAt: new Date().toISOString() });

export const finishOnboarding = () => profileSetting.update({ id: randomUUID() });
