import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import i18next from "i18next";
import { migrations } from "../../src/db/migrations/index.js";
import "../../src/i18n/index.js";
import { api } from "./fakeApi.js";
import { device } from "./fakeDevice.js";
import { storage } from "./fakeSqlite.js";

jest.mock("expo-sqlite", () => require("./fakeSqlite.js"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakeDevice.js").netInfo);
jest.mock("expo-secure-store", () => require("./fakeDevice.js").secureStore);
jest.mock("expo-camera", () => require("./fakeDevice.js").camera);
jest.mock("expo-image-manipulator", () => require("./fakeDevice.js").imageManipulator);
jest.mock("expo-file-system", () => require("./fakeDevice.js").fileSystem);
jest.mock("expo-sharing", () => require("./fakeDevice.js").sharing);
jest.mock("expo-document-picker", () => require("./fakeDevice.js").documentPicker);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// Nothing has a size in a test, so lists get a tall window and draw their first thirty rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(3000),
    measureFirstChildLayout: sized(3000),
    measureItemLayout: sized(100),
  };
});

configure({ asyncUtilTimeout: 15_000 });

i18next.options.parseMissingKeyHandler = (key) => {
  throw new Error(`There is no text for ${key}`);
};

beforeEach(async () => {
  api.reset();
  device.reset();
  storage.reset();
  storage.exec(`${migrations.join(";")}; PRAGMA user_version = ${migrations.length}`);
  await AsyncStorage.clear();
});
