const SOURCES = { EPA: "US EPA", VCA: "UK VCA", ADEME: "French ADEME" };

export const showOrigin = ({ source, cycle }) => `${SOURCES[source]}, ${cycle} test`;
