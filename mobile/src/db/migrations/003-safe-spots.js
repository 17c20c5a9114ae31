export default `
  CREATE TABLE safeSpots (
    id TEXT PRIMARY KEY NOT NULL,
    restaurantId TEXT,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    rating INTEGER NOT NULL,
    strictness TEXT,
    createdAt TEXT NOT NULL
  )
`;
