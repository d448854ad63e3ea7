import { createSlice } from "@reduxjs/toolkit";
import { WHOLE_RIDE, rideWithin } from "@tripcost/domain";

import { toDay } from "../services/calendarDay";
import { switchLocationOff } from "../services/location";
import { DriveLog, eraseStoredDrive, readStoredDrive } from "../services/tracking/DriveLog";
import { Recorder } from "../services/tracking/Recorder";
import {
  discardDraft,
  editDraft,
  openBlankDraft,
  selectDraft,
  selectDraftWriteProblem,
} from "./draftsSlice";
import { inTurn } from "./inTurn";

const slice = createSlice({
  name: "drive",
  initialState: null,
  reducers: { changed: (_, { payload }) => payload },
});

export default slice.reducer;

/** The recorder's view of the running or paused drive, or null. */
export const selectDrive = (state) => state.drive;

// Kept outside the store, because Android can rebuild the app's screens while a drive goes on.
let recorder = null;

const adopt = (next) => (dispatch) => {
  if (recorder && recorder !== next) {
    recorder.onChange = () => {};
    recorder.halt();
  }
  recorder = next;
  if (next) next.onChange = (view) => dispatch(slice.actions.changed(view));
  dispatch(slice.actions.changed(next?.view ?? null));
};

const storeDraft = (id, recipe) => async (dispatch, getState) => {
  const isStored = await dispatch(editDraft(id, recipe));
  if (!isStored) throw new Error(selectDraftWriteProblem(getState()));
};

// The drive is safe in its draft by now. What cannot be erased is erased at the next launch.
const eraseFinished = () => eraseStoredDrive().catch(() => {});

/** Brings back, paused, the drive that the app was closed in. */
export const loadDrive = () => async (dispatch, getState) => {
  const stored = await readStoredDrive();
  const isStillRunning = recorder?.isRecording && recorder.view.draftId === stored?.draftId;
  dispatch(adopt(isStillRunning ? recorder : null));
  if (isStillRunning || !stored) return;
  if (stored.isRecording) switchLocationOff();

  const draft = selectDraft(getState(), stored.draftId);
  if (draft?.drive) return eraseFinished();
  // The distance cannot be driven again, so it outlives a draft that cannot be read.
  const draftId = draft?.id ?? dispatch(openBlankDraft("tracked"));
  dispatch(adopt(new Recorder({ ...stored, draftId }, await DriveLog.reopen())));
  if (!draft && (await dispatch(editDraft(draftId, () => {})))) await recorder.save();
};

/** Starts a drive on that draft, or resumes it. Location must be allowed already. */
export const recordDrive = (draftId) => (dispatch) =>
  inTurn(async () => {
    // Another browser tab may have begun a drive since this one opened.
    if (!recorder) await dispatch(loadDrive());
    if (!recorder) {
      await eraseStoredDrive();
      await dispatch(storeDraft(draftId, (draft) => void (draft.date = toDay(new Date()))));
      dispatch(adopt(new Recorder({ draftId })));
    }
    if (recorder.view.draftId === draftId) recorder.resume();
  });

export const pauseDrive = () => () => recorder?.pause();

export const saveDrive = () => () => recorder?.save();

/** Sets a person's pickup and drop-off to `change(ride, km)`, where `km` is the distance so far. */
export const changeRide = (draftId, personId, change) => (dispatch) => {
  const km = recorder?.view.distanceKm ?? 0;
  recorder?.save();
  return dispatch(
    editDraft(draftId, ({ participants }) => {
      const person = participants.find(({ id }) => id === personId);
      Object.assign(person, change(person, km));
    }),
  );
};

/** Hands the drive to its draft. With `isManual`, the distance will be typed over it. */
export const finishDrive =
  ({ isManual }) =>
  (dispatch) =>
    inTurn(async () => {
      if (!recorder) return;
      await recorder.pause();
      const { draftId } = recorder.view;
      const drive = recorder.summary;
      try {
        await dispatch(
          storeDraft(draftId, (draft) => {
            Object.assign(draft, { drive, isManual });
            for (const person of draft.participants) {
              Object.assign(person, rideWithin(drive.distanceKm, person));
            }
          }),
        );
      } catch (error) {
        await dispatch(editDraft(draftId, (draft) => void (draft.drive = null)));
        throw error;
      }
      await eraseFinished();
      dispatch(adopt(null));
    });

export const discardDrive = () => (dispatch) =>
  inTurn(async () => {
    if (!recorder) return;
    await recorder.pause();
    await eraseStoredDrive();
    const { draftId } = recorder.view;
    await dispatch(discardDraft(draftId)).finally(() => dispatch(adopt(null)));
  });

/** Turns a drive that never started into a trip with a typed distance, which everyone rides. */
export const planInstead = (draftId) =>
  editDraft(draftId, (draft) => {
    Object.assign(draft, { kind: "planned", isManual: true });
    for (const person of draft.participants) Object.assign(person, WHOLE_RIDE);
  });
