import { catalogueName } from "@tripcost/domain";

import { ENERGY_LABELS } from "../../services/display";
import Notice from "../ui/Notice";
import { showOrigin } from "./catalogueOrigin";

/** Which entry filled in the figure, and how far to trust it. */
export default function CatalogueNote({ entry, children }) {
  return (
    <Notice
      title={`${catalogueName(entry)}, ${ENERGY_LABELS[entry.energyType]}, ${entry.years}`}
      message={`${showOrigin(entry)}. This is a test figure, and real use is often higher. Change it if you know your own.`}
    >
      {children}
    </Notice>
  );
}
