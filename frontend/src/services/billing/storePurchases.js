import {
  ErrorCode,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";

import { BillingError } from "./BillingError";
import { PRODUCT_ID } from "./entitlement";

const LATE_EVENT_MS = 2000;

const REASONS = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.NetworkError]: "offline",
  [ErrorCode.QueryProduct]: "offline",
  [ErrorCode.ServiceDisconnected]: "offline",
  [ErrorCode.ServiceTimeout]: "offline",
  [ErrorCode.BillingUnavailable]: "unavailable",
  [ErrorCode.IapNotAvailable]: "unavailable",
  [ErrorCode.InitConnection]: "unavailable",
  [ErrorCode.ItemUnavailable]: "notOnSale",
  [ErrorCode.SkuNotFound]: "notOnSale",
};

export const toBillingError = (error) =>
  error instanceof BillingError ? error : new BillingError(REASONS[error.code] ?? "failed", error);

const isForPro = ({ productId }) => productId === PRODUCT_ID;

export const isPending = ({ purchaseState }) => purchaseState === "pending";

/** The state stays "purchased" when a purchase is refunded, expired or on hold. */
export const givesPro = (purchase) =>
  isForPro(purchase) &&
  purchase.purchaseState === "purchased" &&
  !purchase.isSuspendedAndroid &&
  !purchase.revocationDateIOS &&
  (purchase.expirationDateIOS ?? Infinity) > Date.now();

export const ownedPurchases = async () => (await getAvailablePurchases()).filter(isForPro);

/**
 * Opens the store's payment sheet, and resolves to the purchases that came of it. Both the call and
 * the events are heard: Android answers a cancel with an empty list and tells why in an event, and
 * iOS sends no event for a transaction that it has reported before.
 */
export async function placeOrder(order) {
  const listeners = [];
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => {
          if (givesPro(purchase) || (isForPro(purchase) && isPending(purchase)))
            resolve([purchase]);
        }),
        purchaseErrorListener(reject),
      );
      requestPurchase(order).then((answer) => {
        const purchases = [answer ?? []].flat();
        if (purchases.length > 0) resolve(purchases);
        else timer = setTimeout(resolve, LATE_EVENT_MS, []);
      }, reject);
    });
  } finally {
    clearTimeout(timer);
    for (const listener of listeners) listener.remove();
  }
}
