export async function up(db) {
  await db.schema.createTable("fuel_stations", (table) => {
    table.string("country", 2).notNullable();
    table.text("name").notNullable();
    table.specificType("lat", "double precision").notNullable();
    table.specificType("lng", "double precision").notNullable();
    for (const fuel of ["petrol", "diesel", "lpg"]) {
      // The published decimal, and when it was published in milliseconds since 1970.
      table.text(`${fuel}_price`);
      table.bigInteger(`${fuel}_at`);
    }
    table.index(["lat", "lng"]);
  });
}

export async function down(db) {
  await db.schema.dropTable("fuel_stations");
}
