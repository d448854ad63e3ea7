import { linkState, mergeClaims, shareIdForToken, uploadOf } from "@tripcost/domain";

import { createShare, fetchShare, isGone, removeShare, replaceShare } from "../services/api/shares";
import { randomHex } from "../services/ids";
import { readToken, removeToken, writeToken } from "../services/storage/linkTokens";
import { takingTurns } from "../services/takingTurns";
import { discardDraft } from "./draftsSlice";
import { finishLinkRemoval, queueLinkRemoval, selectLinkRemovals } from "./linkRemovalsSlice";
import { changeTrip, removeStoredTrip, selectTrip } from "./tripsSlice";

const TOKEN_BYTES = 32;

// A delete waits for an upload that is under way. Work on the device never waits for either.
const onServerInTurn = takingTurns();

const changeShare = (tripId, changes) =>
  changeTrip(tripId, (trip) => ({ ...trip, share: { ...trip.share, ...changes } }));

/** Stores a new link's token before anything is sent, so that the link can always be deleted. */
const reserveLink = (trip) => async (dispatch) => {
  const token = randomHex(TOKEN_BYTES);
  const id = shareIdForToken(token);
  await writeToken(id, token);
  if (trip.share) await dispatch(queueLinkRemoval(trip.share.id));
  await dispatch(
    changeShare(trip.id, { id, link: null, expiresAt: null, revision: null, isGone: false }),
  );
  return token;
};

/** Runs a call about the trip's link. If the link turns out to be gone, the trip says so. */
const withLink = (tripId, call) => async (dispatch) => {
  try {
    await call();
  } catch (error) {
    if (!isGone(error)) throw error;
    await dispatch(changeShare(tripId, { isGone: true }));
  }
};

/** Makes the trip's link, or brings it up to date. */
export const publishLink = (tripId) => (dispatch, getState) =>
  onServerInTurn(async () => {
    const before = selectTrip(getState(), tripId);
    if (!before) return;
    const isReusable = before.share && linkState(before, Date.now()) !== "gone";
    const token =
      (isReusable && (await readToken(before.share.id))) || (await dispatch(reserveLink(before)));

    const trip = selectTrip(getState(), tripId);
    if (!trip) return;
    const { share, revision } = trip;
    const upload = uploadOf(trip, Date.now());
    await dispatch(
      withLink(tripId, async () => {
        if (share.link) await replaceShare(share.id, upload, token);
        const { link, expiresAt } = share.link ? share : await createShare(upload, token);
        await dispatch(changeShare(tripId, { link, expiresAt, revision }));
      }),
    );
  });

export const refreshPaid = (tripId) => (dispatch, getState) =>
  dispatch(
    withLink(tripId, async () => {
      const answer = await fetchShare(selectTrip(getState(), tripId).share.id);
      const now = Date.now();
      await dispatch(changeTrip(tripId, (trip) => mergeClaims(trip, answer, now)));
    }),
  );

/** Removes a trip at once. Its link follows when the server can be reached. */
export const removeTrip = (tripId) => async (dispatch, getState) => {
  const { share } = selectTrip(getState(), tripId);
  const queueLink = async () => share && dispatch(queueLinkRemoval(share.id));
  // Full storage has room for the queue's record only once the trip has gone.
  const isQueued = await queueLink().then(
    () => true,
    () => false,
  );
  await dispatch(removeStoredTrip(tripId));
  if (!isQueued) await queueLink();
  await dispatch(discardDraft(tripId));
};

export const removeQueuedLinks = () => (dispatch, getState) =>
  onServerInTurn(async () => {
    for (const id of selectLinkRemovals(getState())) {
      const token = await readToken(id);
      try {
        if (token) await removeShare(id, token);
      } catch (error) {
        if (!isGone(error)) throw error;
      }
      await removeToken(id);
      await dispatch(finishLinkRemoval(id));
    }
  });
