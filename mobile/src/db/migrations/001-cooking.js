export default `
  CREATE TABLE pantryItems (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    pantryKey TEXT NOT NULL,
    category TEXT,
    addedVia TEXT NOT NULL,
    answers TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE favourites (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE recipes (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL,
    sourceUrl TEXT,
    title TEXT NOT NULL,
    baseServings INTEGER,
    prepMinutes INTEGER,
    cookMinutes INTEGER,
    restMinutes INTEGER,
    totalMinutes INTEGER,
    difficulty TEXT,
    meals TEXT,
    ingredients TEXT NOT NULL,
    steps TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )
`;
