import { act, fireEvent, screen } from "@testing-library/react-native";
import { openApp, switchDiet, tap, type } from "./support/app.js";
import { api, SILENCE } from "./support/fakeApi.js";
import { device } from "./support/fakeDevice.js";

const BARCODE = "2000000000015";
const MALT_CRUNCH = {
  name: "Malt Crunch",
  ingredientsText: "rice, sugar, barley malt",
  allergenTags: [],
  tracesTags: [],
};
const RICE_PUFFS = { ...MALT_CRUNCH, name: "Rice Puffs", ingredientsText: "rice, salt" };
const ALL_CLEAR = "No gluten ingredients found";

const search = (text) => type("Ingredient, product or barcode", text);
const flagged = () => screen.getAllByTestId("flagged-words").map((span) => span.props.children);

async function openCheck(profile) {
  await openApp({ profile });
  await tap("Check", "tab");
}

test("acceptance 5, product verdict: barley malt is Likely gluten, and highlighted", async () => {
  api.on("GET /products", { body: MALT_CRUNCH });
  await openCheck();
  await search("crunch");
  await tap("Malt Crunch");
  expect(screen.getByRole("heading", { name: "Likely gluten" })).toBeOnTheScreen();
  expect(flagged()).toEqual(["barley malt"]);
  expect(api.requests[0].params).toEqual({ q: "crunch" });
});

test("a scanned barcode is looked up once, and its verdict has the disclaimer", async () => {
  api.on("GET /products", { body: MALT_CRUNCH });
  await openCheck();
  await tap("Scan a barcode");
  const { onBarcodeScanned } = (await screen.findByTestId("camera")).props;
  await act(async () => [BARCODE, "12345670"].forEach((data) => onBarcodeScanned({ data })));
  expect(await screen.findByText("Likely gluten")).toBeOnTheScreen();
  expect(screen.getByText(/^General guidance, not medical advice/)).toBeOnTheScreen();
  expect(api.requests.map(({ params }) => params)).toEqual([{ barcode: BARCODE }]);
});

test("a product that isn't found is Unknown, and leads to pasting its label", async () => {
  api.on("GET /products", { status: 404, body: { code: "product_not_found" } });
  await openCheck();
  await tap("Paste a label", "radio");
  await type("Label text", "rice, salt");
  await tap("Search", "radio");
  await search(BARCODE);
  expect(await screen.findByText("Product not found")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Unknown" })).toBeOnTheScreen();
  await tap("Paste the label");
  // The label pasted before was another product's.
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  await type("Label text", "rice, salt. May contain wheat");
  expect(screen.getByText("At Strict: avoid it.")).toBeOnTheScreen();
  await switchDiet({ level: "Moderate" });
  expect(screen.getByText(/^At Moderate: read the pack/)).toBeOnTheScreen();
});

test("asking whether a food is gluten-free doesn't clear it", async () => {
  await openCheck();
  await search("soy sauce gluten free");
  expect(screen.getByRole("heading", { name: "Likely gluten" })).toBeOnTheScreen();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test("an unread ingredient leaves dairy not checked", async () => {
  await openCheck({ dairyFree: true });
  await search("rice, sugar, dates, cocoa, honey, figs, limes, salt, zorblax");
  expect(screen.getByText("Dairy not checked")).toBeOnTheScreen();
});

test("offline, lookup says so, and goes ahead once the connection is back", async () => {
  device.setOnline(false);
  await openCheck();
  await search("couscous");
  expect(screen.getByRole("heading", { name: "Likely gluten" })).toBeOnTheScreen();
  expect(await screen.findByText("Product lookup needs a connection")).toBeOnTheScreen();
  api.on("GET /products", { body: MALT_CRUNCH });
  await act(async () => device.setOnline(true));
  expect(await screen.findByText("Malt Crunch")).toBeOnTheScreen();
});

test.each([
  ["a 500", { status: 500, body: { code: "server_error" } }],
  ["HTML", { body: "<html>Sign in to the Wi-Fi</html>" }],
  ["a record without its tags", { body: { name: "Rice Puffs", ingredientsText: "rice" } }],
])("%s gives no verdict, and can be tried again", async (_, reply) => {
  api.on("GET /products", reply);
  await openCheck();
  await search(BARCODE);
  const retry = await screen.findByRole("button", { name: "Try again" });
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  api.on("GET /products", { body: RICE_PUFFS });
  fireEvent.press(retry);
  expect(await screen.findByText(ALL_CLEAR)).toBeOnTheScreen();
});

test("one product's all-clear doesn't stay while the next is looked up", async () => {
  api.on("GET /products", ({ params }) =>
    params.barcode === BARCODE ? { body: RICE_PUFFS } : SILENCE,
  );
  await openCheck();
  await search(BARCODE);
  await screen.findByText(ALL_CLEAR);
  await search("2000000000022");
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test.each([
  ["buckweat", "buckwheat"],
  ["flor", "flour"],
])("the typo %s gets suggestions, not a guess", async (typo, meant) => {
  await openCheck();
  await search(typo);
  expect(screen.getByText("Unknown")).toBeOnTheScreen();
  await tap(meant);
  expect(screen.queryByText("Unknown")).toBeNull();
});

test("for a dairy-free caregiver, dairy comes before the good news on gluten", async () => {
  await openCheck({ dairyFree: true, reason: "caregiver" });
  await search("ghee");
  const order = screen.getAllByText(new RegExp(`^(Contains dairy|${ALL_CLEAR})$`));
  expect(order.map((text) => text.props.children)).toEqual(["Contains dairy", ALL_CLEAR]);
  await search("semolina");
  expect(screen.getByText(/don't serve it to the person you cook for/)).toBeOnTheScreen();
});

test("a label of over 20,000 characters is refused", async () => {
  await openCheck();
  await tap("Paste a label", "radio");
  await type("Label text", "rice, ".repeat(3400));
  expect(screen.getByText(/^This is over 20,000 characters/)).toBeOnTheScreen();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});
