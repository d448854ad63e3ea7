import { z } from "zod";

import { attempt } from "../InputError.js";
import { LIMITS } from "../limits.js";
import { readConsumption, readOdometer } from "../money/fields.js";
import { ENERGY_TYPES } from "../money/units.js";
import { isBlank, readText } from "./text.js";

/** A form field whose rule is one of the domain's readers. */
const readBy = (reader) =>
  z.any().transform((input, context) => {
    const { value, error } = attempt(() => reader(input));
    if (error) context.addIssue(error.message);
    return value;
  });

export const vehicleFormSchema = z.object({
  name: readBy((text) => readText(text, { name: "Name", longest: LIMITS.vehicleName })),
  energyType: z.enum(ENERGY_TYPES),
  consumption: readBy(({ text, unit }) => readConsumption(text, unit)),
  odometer: readBy(({ text, unit }) => (isBlank(text) ? null : readOdometer(text, unit))),
  catalogueRef: z.string().nullable(),
});

/** The free tier's limit. Vehicles over it, from a lapsed Pro, stay usable. */
export const mayAddVehicle = (vehicleCount, isPro) => isPro || vehicleCount < LIMITS.freeVehicles;
