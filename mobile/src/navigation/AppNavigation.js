import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { DairyStepScreen } from "../screens/onboarding/DairyStepScreen.js";
import { LevelStepScreen } from "../screens/onboarding/LevelStepScreen.js";
import { WelcomeScreen } from "../screens/onboarding/WelcomeScreen.js";
import { useIsOnboarded } from "../state/profile.js";
import { usePalette } from "../theme/index.js";
import { useReducedMotion } from "../theme/motion.js";
import { restWhileCovered } from "./coveredScreens";
import { screenFor } from "./screenFor";
import { Tabs } from "./Tabs.js";

const Stack = createNativeStackNavigator();

/** Pushed over the tabs. Route "X" shows the `XScreen` that its area's index exports. */
const DETAIL_ROUTES = [
  "WhatCanIMake",
  "Recipe",
  "MyRecipes",
  "ImportRecipe",
  "PasteRecipe",
  "RecipeEditor",
  "Pantry",
  "PantryItem",
  "SnapPantry",
  "Scanner",
  "GroceryItem",
  "Shopping",
  "AssignStores",
  "Stores",
  "Store",
  "Restaurant",
  "DiningTips",
  "SafeSpots",
  "SafeSpot",
  "Settings",
  "Profile",
  "Disclaimer",
  "Paywall",
];

const detail = (name, navigationKey) => (
  <Stack.Screen
    key={name}
    name={name}
    navigationKey={navigationKey}
    getComponent={() => screenFor(name)}
  />
);

export function AppNavigation() {
  const palette = usePalette();
  const isOnboarded = useIsOnboarded();
  const animation = useReducedMotion() ? "none" : "default";
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={restWhileCovered}
        screenOptions={{ headerShown: false, freezeOnBlur: true, animation }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {DETAIL_ROUTES.map((name) => detail(name))}
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="LevelStep" component={LevelStepScreen} />
            <Stack.Screen name="DairyStep" component={DairyStepScreen} />
          </>
        )}
        {detail("SignIn", String(isOnboarded))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
