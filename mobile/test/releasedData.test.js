// Each folder of fixtures holds what one release stored. All of it must open in every later one.
import { readExport } from "@companion/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { billing } from "../src/services/billing.js";
import { settings } from "../src/state/storedData.js";

const FIXTURES = join(__dirname, "fixtures");

// The app opens and migrates its database once, so each file needs the modules anew.
async function openDatabase(bytes, sql = "") {
  jest.resetModules();
  const { storage } = require("./support/fakeSqlite.js");
  const { collections } = require("../src/state/storedData.js");
  storage.reset(bytes);
  storage.exec(sql);
  const rows = {};
  for (const [name, { repository }] of Object.entries(collections))
    rows[name] = await repository.readAll();
  return rows;
}

describe.each(readdirSync(FIXTURES))("release %s", (release) => {
  const read = (file, encoding) => readFileSync(join(FIXTURES, release, file), encoding);
  const { profile, rows } = JSON.parse(read("export.json"));

  test("its export is read whole", () => {
    expect(readExport(read("export.json", "utf8")).data).toMatchObject({ profile, rows });
  });

  test("its settings are read", async () => {
    await AsyncStorage.multiSet(Object.entries(JSON.parse(read("settings.json"))));
    await settings.profile.load();
    expect(settings.profile.value()).toMatchObject(profile);
    expect((await billing.getEntitlement()).trialEndsAt).not.toBeNull();
  });

  test("its database opens whole", async () => {
    expect(await openDatabase(read("companion.db"))).toMatchObject(rows);
  });
});

test("a database from a later release is refused", async () => {
  const error = await openDatabase(undefined, "PRAGMA user_version = 999").catch(
    (thrown) => thrown,
  );
  expect(error).toBeInstanceOf(require("../src/db/connection.js").NewerDatabaseError);
});
