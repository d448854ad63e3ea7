import { z } from "zod";

import { pointSchema } from "#domain";

import { FUELS, MOST_STATIONS } from "../services/prices/nearby.js";

const NUMBER = /^-?\d+(\.\d+)?(e-\d+)?$/;

// z.coerce would read an empty value as 0 and "0x10" as 16.
const fromQuery = (schema) =>
  z.preprocess((text) => (NUMBER.test(text) ? Number(text) : text), schema);

export const nearbyQuerySchema = z.object({
  lat: fromQuery(pointSchema.shape.lat),
  lng: fromQuery(pointSchema.shape.lng),
  fuel: z.enum(FUELS),
});

export const nearbyPricesSchema = z
  .array(
    z.object({
      name: z.string(),
      price: z.number().describe("Per litre, exactly as published."),
      distanceKm: z.number().describe("In a straight line."),
      currency: z.string(),
      updatedAt: z.iso.datetime(),
      source: z.string().describe("The publisher's name."),
    }),
  )
  .max(MOST_STATIONS);
