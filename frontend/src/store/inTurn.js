import { takingTurns } from "../services/takingTurns";

/** For each read-change-write of a record, so that two quick changes never undo each other. */
export const inTurn = takingTurns();
