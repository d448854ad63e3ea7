import { MapStore } from "../../services/maps/MapStore.js";
import { Router } from "../../services/routing/Router.js";
import placeRoutes from "./places.js";
import routingRoutes from "./routing.js";

/** Routing and search, on the map that is current when the server starts. */
export default async function mapRoutes(server, { config }) {
  const map = new MapStore(config.dataDir).open();
  const router = await Router.open(map?.directory);
  server.addHook("onClose", async () => {
    await router.close();
    map?.release();
  });

  await server.register(routingRoutes, { router });
  await server.register(placeRoutes, { directory: map?.directory });
}
