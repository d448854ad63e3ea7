export const LIMITS = {
  stops: 8,
  participants: 60,
  extras: 100,
  distanceKm: 50_000,
  odometer: 9_999_999,
  energyUsed: 30_000,
  extraAmount: 1_000_000_000,
  personName: 30,
  vehicleName: 40,
  extraLabel: 40,
  title: 80,
  freeVehicles: 2,
};
