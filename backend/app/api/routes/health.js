import { z } from "zod";

const schema = {
  summary: "Answers once the backend is ready",
  response: { 200: z.object({ status: z.literal("ok") }) },
};

export default async function healthRoutes(server) {
  server.get("/health", { schema }, () => ({ status: "ok" }));
}
