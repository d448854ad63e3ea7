import Database from "better-sqlite3";

// SQLite holds the operating system's own file locks, which end with the process. So a killed
// build or backend never leaves a lock behind.
function lock(file, statements, timeout) {
  const db = new Database(file, { timeout });
  try {
    db.exec(statements);
    return () => void db.close();
  } catch (error) {
    db.close();
    if (error.code === "SQLITE_BUSY") return undefined;
    throw error;
  }
}

/** Returns the function that releases the lock, or undefined when anyone else holds it. */
export const tryLock = (file) => lock(file, "BEGIN EXCLUSIVE", 0);

/** Like `tryLock`, but any number of holders may share it. */
export const shareLock = (file) => lock(file, "BEGIN; SELECT count(*) FROM sqlite_master", 5000);
