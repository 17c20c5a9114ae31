export const up = (db) =>
  db.schema.createTable("import_jobs", (table) => {
    table.uuid("id").primary();
    table.text("url").notNullable();
    table.text("status").notNullable();
    table.text("error");
    table.text("draft_recipe");
    table.bigInteger("deadline").notNullable();
    table.bigInteger("expires_at").notNullable().index();
  });

export const down = (db) => db.schema.dropTable("import_jobs");
