import { draftSchema, tripSchema, vehicleSchema } from "@tripcost/domain";

import { listKeys, readRecord, readRecords, removeRecord, writeRecord } from "./records";

/** Records of one kind, each under `name:id`. */
export function collection(name, schema) {
  const prefix = `${name}:`;
  return {
    keys: () => listKeys(prefix),
    read: (id) => readRecord(prefix + id, schema),
    readMany: (keys) => readRecords(keys, schema),
    readAll: async () => readRecords(await listKeys(prefix), schema),
    write: (record) => writeRecord(prefix + record.id, record),
    remove: (id) => removeRecord(prefix + id),
  };
}

export const storedTrips = collection("trip", tripSchema);
export const storedDrafts = collection("draft", draftSchema);
export const storedVehicles = collection("vehicle", vehicleSchema);
