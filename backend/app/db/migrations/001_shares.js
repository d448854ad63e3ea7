export function up(db) {
  // Expiry sets every column but the id to null.
  return db.schema.createTable("shares", (table) => {
    table.uuid("id").primary();
    table.bigInteger("expires_at").index();
    // SQLite leaves stray copies of a row's first page-worth when it rebalances, even with
    // secure_delete. A page of zeros pushes the rest into overflow pages, which it never copies.
    const spacer = table.binary("spacer");
    if (db.client.dialect === "sqlite3") spacer.defaultTo(db.raw("(zeroblob(1024))"));
    table.string("token_hash", 64);
    // JSON as text, so that both databases give back exactly what was sent.
    table.text("payload");
    table.text("payments");
    table.text("drawing");
  });
}

export function down(db) {
  return db.schema.dropTable("shares");
}
