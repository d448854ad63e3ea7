import { addMap } from "../app/services/maps/addMap.js";

await addMap(process.argv.slice(2));
