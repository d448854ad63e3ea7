export function up(db) {
  // Expiry sets every column but the id to null.
  return db.schema.createTable("shares", (table) => {
    table.uuid("id").primary();
    table.string("token_hash", 64);
    table.bigInteger("expires_at").index();
    // JSON as text, so that both databases give back exactly what was sent.
    table.text("payload");
    table.text("payments");
    table.text("drawing");
  });
}

export function down(db) {
  return db.schema.dropTable("shares");
}
