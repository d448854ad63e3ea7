import { useLazyModule } from "./useLazyModule";

export const useCatalogue = () => useLazyModule("catalogue", () => import("../services/catalogue"));
