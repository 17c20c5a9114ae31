import { isPostgres } from "../src/config/database.js";

const POSTGRES_SEARCH = [
  "alter table products add column words tsvector not null",
  "create index products_words on products using gin (words)",
  "create index products_search_order on products (search_rank, barcode)",
  // The planner picks between those two indexes by how common it believes a word is.
  "alter table products alter column words set statistics 300",
];

const SQLITE_SEARCH = [
  "alter table products add column words text not null default ''",
  // A row's id is its rank above its barcode's 47 bits, so the index gives the best matches first
  // and a search for a common word stops after one page of them. That holds for an unfinished
  // word only if its length is among the prefixes.
  `create virtual table product_search using fts5(
    words, content = '', contentless_delete = 1, detail = none, tokenize = ascii,
    prefix = '1 2 3 4 5 6 7 8 9 10'
  )`,
  // A load ends with a full merge, so merging often during it is wasted work.
  "insert into product_search (product_search, rank) values ('automerge', 16)",
  `create trigger products_unindex after update on products
    when old.words <> new.words or old.search_rank <> new.search_rank
    begin
      delete from product_search where rowid = (old.search_rank << 47) | old.barcode;
    end`,
];

export async function up(db) {
  await db.schema.createTable("products", (table) => {
    // A number, since leading zeros don't tell barcodes apart.
    table.specificType("barcode", isPostgres(db) ? "bigint" : "integer").primary();
    table.text("name").notNullable();
    table.text("brand").notNullable();
    table.text("ingredients_text").notNullable();
    table.text("tags").notNullable();
    table.bigInteger("modified_at");
    table.integer("search_rank").notNullable();
  });
  for (const sql of isPostgres(db) ? POSTGRES_SEARCH : SQLITE_SEARCH) await db.raw(sql);
}

export const down = (db) => db.schema.dropTable("products").dropTableIfExists("product_search");
