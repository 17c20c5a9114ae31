// A row outlives its recipe and its store, and either deletion can be undone: so no foreign keys.
export default `
  CREATE TABLE stores (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE groceryItems (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    note TEXT,
    answers TEXT,
    quantity REAL,
    unit TEXT,
    packSize TEXT,
    recipeId TEXT,
    recipeTitle TEXT,
    moreShares TEXT NOT NULL,
    storeId TEXT,
    checked INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  )
`;
