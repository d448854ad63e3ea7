import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";

const EVERY_INTERFACE = ["0.0.0.0", "::"];

function networkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

/** Where links point: PUBLIC_URL, or else where the server listens. Requests have no say in it. */
export function publicAddress(config, httpServer) {
  if (config.publicUrl) return config.publicUrl;
  const port = httpServer.address()?.port ?? config.port;
  const host = EVERY_INTERFACE.includes(config.host)
    ? (networkAddress() ?? "127.0.0.1")
    : config.host;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
