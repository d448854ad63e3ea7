// A stand-in for the backend: fixed places, routes and stations, and links in a Map.
import { encodeLine, shareIdForToken, shareUploadSchema } from "@tripcost/domain";
import { HttpResponse, http } from "msw";
import { setupServer } from "msw/node";

const WEEK_MS = 7 * 24 * 3600 * 1000;

export const url = (path) => `http://backend.test${path}`;

export const refusal = (status, code, more) =>
  HttpResponse.json({ error: { code, message: code, ...more } }, { status });

const town = (name, lat, lng) => ({
  ...{ name, lat, lng, town: name, kind: "town", routable: true },
  label: `${name}, Sweden`,
  detail: "Sweden",
});
const PLACES = [
  town("Gothenburg", 57.707, 11.967),
  town("Borås", 57.721, 12.94),
  town("Jönköping", 57.781, 14.156),
  town("Växjö", 56.877, 14.809),
];

function option(waypoints, distanceKm, durationMin, hasToll) {
  const legCount = waypoints.length - 1;
  const leg = {
    distanceKm: distanceKm / legCount,
    durationMin: durationMin / legCount,
    ferryKm: 0,
  };
  const legs = Array(legCount).fill(leg);
  return { polyline: encodeLine(waypoints), distanceKm, durationMin, ferryKm: 0, hasToll, legs };
}

const station = (name, price, distanceKm) => ({
  ...{ name, price, distanceKm, currency: "EUR", source: "MITECO" },
  updatedAt: new Date().toISOString(),
});

/** The links that the stand-in holds, by id. */
export const shares = new Map();

const tokenOf = (request) => request.headers.get("authorization").replace("Bearer ", "");

async function store(id, request) {
  const { marks, ...payload } = shareUploadSchema.parse(await request.json());
  const fresh = { payments: [], expiresAt: new Date(Date.now() + WEEK_MS).toISOString() };
  shares.set(id, { ...fresh, ...shares.get(id), payload, marks });
  return { id, link: url(`/s/${id}`), expiresAt: shares.get(id).expiresAt };
}

/** Calls `respond` for a link that is there, has not expired and, if `owned`, matches the token. */
const onShare =
  (respond, { owned } = {}) =>
  ({ params: { id }, request }) => {
    const share = shares.get(id);
    if (!share) return refusal(404, "not_found");
    if (owned && shareIdForToken(tokenOf(request)) !== id) return refusal(403, "wrong_token");
    if (Date.parse(share.expiresAt) <= Date.now()) return refusal(410, "expired");
    return respond({ id, share, request });
  };

const shown = ({ payload, payments, expiresAt }) =>
  HttpResponse.json({ payload, payments, expiresAt, now: new Date().toISOString() });

async function claim({ share, request }) {
  const { participantId } = await request.json();
  const { amount } = share.payload.lines.find((line) => line.participantId === participantId);
  if (!share.payments.some((payment) => payment.participantId === participantId)) {
    share.payments.push({ participantId, amount, paidAt: new Date().toISOString() });
  }
  return shown(share);
}

export const backend = setupServer(
  http.get(url("/coverage"), () =>
    HttpResponse.json({ sampleOnly: false, regions: [], suggestions: [] }),
  ),
  http.get(url("/places"), ({ request }) => {
    const text = new URL(request.url).searchParams.get("q").toLowerCase();
    return HttpResponse.json(PLACES.filter(({ name }) => name.toLowerCase().startsWith(text)));
  }),
  http.post(url("/routes"), async ({ request }) => {
    const { waypoints } = await request.json();
    return HttpResponse.json([
      option(waypoints, 200.04, 130, false),
      option(waypoints, 185, 150, true),
    ]);
  }),
  http.get(url("/prices/nearby"), () =>
    HttpResponse.json([station("Harbour Road", 1.799, 0.8), station("Ring Road", 1.729, 2.4)]),
  ),
  http.post(url("/shares"), async ({ request }) =>
    HttpResponse.json(await store(shareIdForToken(tokenOf(request)), request), { status: 201 }),
  ),
  http.put(
    url("/shares/:id"),
    onShare(async ({ id, request }) => HttpResponse.json(await store(id, request)), {
      owned: true,
    }),
  ),
  http.delete(
    url("/shares/:id"),
    onShare(({ id }) => shares.delete(id) && new HttpResponse(null, { status: 204 }), {
      owned: true,
    }),
  ),
  http.get(
    url("/shares/:id"),
    onShare(({ share }) => shown(share)),
  ),
  http.post(url("/shares/:id/paid"), onShare(claim)),
);

export const goOffline = () => backend.use(http.all("*", () => HttpResponse.error()));

export const goOnline = () => backend.resetHandlers();

beforeAll(() => backend.listen({ onUnhandledRequest: "error" }));
afterEach(() => {
  backend.resetHandlers();
  shares.clear();
});
afterAll(() => backend.close());
