import { createContext } from "react";

// Rows read the list from here and not from props, because the drag library passes props on one
// render late, which would move the caret of a field being typed in.
export const WaypointListContext = createContext(null);
