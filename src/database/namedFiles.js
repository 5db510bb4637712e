// Which files the rows name.
import {selectColumn, selectValue} from './rows';

export function filesOfJob(db, jobId) {
  return selectColumn(
    db,
    `SELECT fileUri FROM menus JOIN photos ON photos.menuId = menus.id WHERE jobId = ?1
     UNION ALL SELECT fileUri FROM signatures WHERE jobId = ?1
     UNION ALL SELECT fileUri FROM exports WHERE jobId = ?1`,
    [jobId],
  );
}

export function filesOfMenu(db, menuId) {
  return selectColumn(db, 'SELECT fileUri FROM photos WHERE menuId = ?', [
    menuId,
  ]);
}

export function photosOfRecentJobs(db, jobCount) {
  return selectColumn(
    db,
    `SELECT fileUri FROM menus JOIN photos ON photos.menuId = menus.id
     WHERE jobId IN (SELECT id FROM jobs ORDER BY updatedAt DESC LIMIT ?)`,
    [jobCount],
  );
}

export function unnamedAmong(db, fileUris) {
  return selectColumn(
    db,
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM photos WHERE fileUri = value)
       AND NOT EXISTS (SELECT 1 FROM signatures WHERE fileUri = value)
       AND NOT EXISTS (SELECT 1 FROM exports WHERE fileUri = value)
       AND NOT EXISTS (SELECT 1 FROM profile WHERE logoUri = value)`,
    [JSON.stringify(fileUris)],
  );
}

/** A damaged index makes a named file look unnamed, so this comes before any sweep. */
export async function assertIntact(db) {
  const verdict = await selectValue(db, 'PRAGMA integrity_check(1)');
  if (verdict !== 'ok') {
    throw new Error(`The database is corrupt: ${verdict}`);
  }
}
