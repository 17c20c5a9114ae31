import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { HomeScreen } from "../screens/home/HomeScreen.js";
import { trackActivity } from "../state/reminders.js";
import { restWhileCovered } from "./coveredScreens";
import { FloatingTabBar } from "./FloatingTabBar.js";
import { screenFor } from "./screenFor";
import { useReminderTaps } from "./useReminderTaps.js";

const Tab = createBottomTabNavigator();
const LATER_TABS = ["Recipes", "Check", "List", "EatOut"];

const renderTabBar = (props) => <FloatingTabBar {...props} />;

export function Tabs({ navigation }) {
  useEffect(() => trackActivity(), []);
  useReminderTaps(navigation);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={restWhileCovered}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {LATER_TABS.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={() => screenFor(name)} />
      ))}
    </Tab.Navigator>
  );
}
