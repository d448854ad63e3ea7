const firstError = (readings) => readings.find(({ error }) => error)?.error;

const ROUTE = { screen: "PlanTrip", label: "Route", problem: ({ distance }) => distance.error };

const COSTS = {
  screen: "Costs",
  label: "Costs",
  problem: ({ distance, vehicle, price, energyUsed, extras }) =>
    firstError([distance, vehicle, price, energyUsed, ...extras]),
};

const PEOPLE = {
  screen: "Participants",
  label: "People",
  problem: ({ people, payers, title }) => firstError([...people, payers, title]),
};

/** The screens that a draft goes through. `problem(reading)` is what stops it going on. */
export const stepsOf = (draft) =>
  draft.kind === "tracked" ? [COSTS, PEOPLE] : [ROUTE, COSTS, PEOPLE];
