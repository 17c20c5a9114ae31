import { act, screen } from "@testing-library/react-native";
import { billing } from "../src/services/billing.js";
import { openApp, restartApp, tap } from "./support/app.js";
import { device } from "./support/fakeDevice.js";
import { giveTrial } from "./support/premium.js";

test("an offline purchase changes nothing; an online one starts the trial", async () => {
  device.setOnline(false);
  await openApp();
  await tap("Settings");
  await tap("Free plan");
  expect(screen.getByText(/This billing takes no money/)).toBeOnTheScreen();
  await tap("Yearly", "radio");
  await tap("Start free trial");
  expect(screen.getByText("Purchases need a connection")).toBeOnTheScreen();
  expect(await billing.getEntitlement()).toEqual({
    active: false,
    plan: "none",
    trialEndsAt: null,
    expiresAt: null,
  });

  await act(async () => device.setOnline(true));
  await tap("Start free trial");
  await restartApp();
  await tap("Settings");
  expect(screen.getByText("Premium, yearly")).toBeOnTheScreen();
  expect(screen.getByText(/^Free trial ends on \w+ \d+, \d{4}$/)).toBeOnTheScreen();
  await tap("Restore purchase");
  expect(screen.getByText("Premium restored")).toBeOnTheScreen();
});

test("a lapsed trial isn't offered again, and a plan can be ended", async () => {
  await giveTrial(-1);
  await openApp();
  await tap("Settings");
  expect(screen.getByText(/^Free trial ended on/)).toBeOnTheScreen();
  await tap("Free plan");
  await tap("Restore purchase");
  expect(screen.getByText("There is no active purchase to restore.")).toBeOnTheScreen();
  await tap("Subscribe");
  expect(screen.getByText("Premium, monthly")).toBeOnTheScreen();
  await tap("Manage subscription");
  await tap("End Premium");
  expect(screen.getByText("Free plan")).toBeOnTheScreen();
});
