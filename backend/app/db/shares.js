import { preparedLookup } from "./database.js";

const CONTENT = ["expires_at", "token_hash", "payload", "payments", "drawing"];
const READ = ["id", ...CONTENT];
const ERASED = Object.fromEntries([...CONTENT, "spacer"].map((column) => [column, null]));

function fromRow(row) {
  return (
    row && {
      id: row.id,
      tokenHash: row.token_hash,
      // PostgreSQL gives a bigint as text. An erased link has null, which reads as long ago.
      expiresAt: Number(row.expires_at),
      payload: JSON.parse(row.payload),
      payments: JSON.parse(row.payments),
      drawing: JSON.parse(row.drawing),
    }
  );
}

const asJsonColumns = (content) =>
  Object.fromEntries(Object.entries(content).map(([key, value]) => [key, JSON.stringify(value)]));

const findRow = preparedLookup("find-share", `select ${READ.join(", ")} from shares where id = ?`);

export const findShare = async (db, id) => fromRow(await findRow(db, id));

/** Stores a link with its `payload`, `payments` and `drawing`. False if the id is taken. */
export async function insertShare(db, { id, tokenHash, expiresAt, ...content }) {
  const inserted = await db("shares")
    .insert({ id, token_hash: tokenHash, expires_at: expiresAt, ...asJsonColumns(content) })
    .onConflict("id")
    .ignore()
    .returning("id");
  return inserted.length > 0;
}

/**
 * Saves the `payload`, `payments` or `drawing` that `change(share)` returns, and gives the link as
 * it then is. No other backend can write to it in between.
 */
export function changeShare(db, id, change) {
  return db.transaction(async (transaction) => {
    const row = () => transaction("shares").where({ id });
    // A write that changes nothing takes the lock on both databases. SQLite has no FOR UPDATE.
    const [locked] = await row()
      .update({ token_hash: db.ref("token_hash") })
      .returning(READ);
    const share = fromRow(locked);
    const content = change(share);
    await row().update(asJsonColumns(content));
    return { ...share, ...content };
  });
}

export const deleteShare = (db, id) => db("shares").where({ id }).delete();

/** Erases all but the id of up to `limit` expired links, and gives their number. */
export function eraseExpiredShares(db, now, limit) {
  const expired = db("shares").select("id").where("expires_at", "<=", now).limit(limit);
  return db("shares").whereIn("id", expired).update(ERASED);
}

export const eraseShare = (db, id) => db("shares").where({ id }).update(ERASED);
