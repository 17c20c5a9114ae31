import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { english } from "./en/index.js";

i18next.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: getLocales()[0].languageCode,
  // Another language's plural rules must not be applied to English text.
  supportedLngs: ["en"],
  fallbackLng: "en",
  initAsync: false,
  // React draws strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
