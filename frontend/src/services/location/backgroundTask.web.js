// Browsers have no background location.
export {};
