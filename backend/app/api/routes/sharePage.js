import fastifyFormbody from "@fastify/formbody";

import { pageClaimSchema, pageQuerySchema } from "../../schemas/shares.js";
import { claimPaid, readLink } from "../../services/shares/links.js";
import { claimedLine, standingOf } from "../../services/shares/payments.js";
import { CONTENT_POLICY, confirmPage, problemPage, resultPage } from "../../templates/pages.js";
import { sendCompressed } from "../compression.js";
import { refuseUnknownPath, toApiError } from "../errorHandler.js";

const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": CONTENT_POLICY,
  "cache-control": "no-store",
  "x-robots-tag": "noindex, nofollow",
};
const OUTDATED_CLAIM_CODES = ["outdated", "unknown_participant", "nothing_to_pay"];

const sendPage = (reply, html) => sendCompressed(reply.headers(PAGE_HEADERS), html);

/** The page that participants open. Only its POST changes anything. */
export default async function sharePageRoutes(server, { config, db }) {
  const basePath = new URL(`${config.publicUrl ?? "http://host"}${server.prefix}`).pathname;
  const pathOf = (share) => `${basePath}/${share.id}`;
  const markedPath = (share, { participantId }) =>
    `${pathOf(share)}?${new URLSearchParams({ marked: participantId })}`;

  /** Answers a claim from an outdated page with the current page and an explanation. */
  const explainingChanges = (handler) => async (request, reply) => {
    try {
      return await handler(request, reply);
    } catch (error) {
      if (!OUTDATED_CLAIM_CODES.includes(error.code)) throw error;
      const share = await readLink(db, request.params.id);
      return sendPage(reply.code(409), resultPage(share, pathOf(share), { outdated: true }));
    }
  };

  await server.register(fastifyFormbody);
  server.setErrorHandler((error, request, reply) => {
    const { statusCode } = toApiError(error, request);
    return sendPage(reply.code(statusCode), problemPage(statusCode));
  });

  for (const url of ["/:id", "/:id/"]) {
    server.get(
      url,
      { schema: { hide: true, querystring: pageQuerySchema } },
      async (request, reply) => {
        const share = await readLink(db, request.params.id);
        return sendPage(reply, resultPage(share, pathOf(share), request.query));
      },
    );
  }

  server.get(
    "/:id/confirm",
    { schema: { hide: true, querystring: pageClaimSchema } },
    explainingChanges(async (request, reply) => {
      const share = await readLink(db, request.params.id);
      const line = claimedLine(share, request.query);
      if (!standingOf(share, line).owing) return reply.redirect(markedPath(share, line), 303);
      return sendPage(reply, confirmPage(share, pathOf(share), line));
    }),
  );

  server.get("/*", { schema: { hide: true } }, refuseUnknownPath);

  server.post(
    "/:id",
    { schema: { hide: true, body: pageClaimSchema } },
    explainingChanges(async (request, reply) => {
      const share = await claimPaid(db, request.params.id, request.body);
      return reply.redirect(markedPath(share, request.body), 303);
    }),
  );
}
