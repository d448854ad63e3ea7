import { z } from "zod";

import { readRecord, writeRecord } from "../storage/records";

const KEY = "entitlement";

export const PRODUCT_ID = process.env.EXPO_PUBLIC_PRO_PRODUCT_ID || "pro";

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string(),
  lastVerified: z.iso.datetime().nullable(),
  isFromStore: z.boolean().default(false),
});

export const FREE = { isPro: false, productId: PRODUCT_ID, lastVerified: null, isFromStore: false };

export const verifiedNow = (facts) => ({
  ...FREE,
  ...facts,
  lastVerified: new Date().toISOString(),
});

export const readEntitlement = async () => (await readRecord(KEY, entitlementSchema)) ?? FREE;

export const writeEntitlement = (entitlement) => writeRecord(KEY, entitlement);
