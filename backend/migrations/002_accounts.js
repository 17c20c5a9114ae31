export async function up(db) {
  await db.schema.createTable("accounts", (table) => {
    table.uuid("id").primary();
    table.text("email").notNullable().unique();
    table.text("password_hash").notNullable();
  });
  await db.schema.createTable("sessions", (table) => {
    table.uuid("id").primary();
    table.uuid("account_id").notNullable().index().references("accounts.id").onDelete("CASCADE");
    table.bigInteger("expires_at").notNullable().index();
  });
  await db.schema.createTable("secrets", (table) => {
    table.text("name").primary();
    table.text("value").notNullable();
  });
}

export const down = (db) =>
  db.schema.dropTable("secrets").dropTable("sessions").dropTable("accounts");
