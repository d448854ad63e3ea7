let lastTurn = Promise.resolve();

/** Runs one read-change-write at a time, so that two quick changes never undo each other. */
export function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}
