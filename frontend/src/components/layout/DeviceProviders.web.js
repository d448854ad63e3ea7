// The gesture root comes with the drag code, which the first screen does not load.
export { Fragment as default } from "react";
