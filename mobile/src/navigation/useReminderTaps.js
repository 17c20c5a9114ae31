import { useEffect } from "react";
import { useReminders } from "../state/reminders.js";

/** Opens What can I make? for a tapped reminder, also one tapped before the app was up. */
export function useReminderTaps(navigation) {
  const wasTapped = useReminders((state) => state.wasTapped);
  useEffect(() => {
    if (!wasTapped) return;
    useReminders.setState({ wasTapped: false });
    navigation.navigate("WhatCanIMake");
  }, [wasTapped, navigation]);
}
