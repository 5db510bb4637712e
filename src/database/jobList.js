// What the Jobs list reads. Each function is one query, however many jobs there are.
import {selectRows, selectValue} from './rows';

// A later job on the same plate means that the car has been back.
const IS_DUE = `(nextMaintenanceDate <= $dueBy AND (plateKey = '' OR NOT EXISTS (
  SELECT 1 FROM jobs AS later WHERE later.plateKey = jobs.plateKey
  AND (later.jobDate, later.createdAt) > (jobs.jobDate, jobs.createdAt))))`;

const FIRST_BEFORE_PHOTO = `(
  SELECT fileUri FROM menus JOIN photos ON photos.menuId = menus.id
  WHERE menus.jobId = jobs.id AND stage = 'before'
  ORDER BY menus.sortOrder, photos.sortOrder LIMIT 1)`;

const NEWEST_FIRST = 'updatedAt DESC, jobs.rowid DESC';
// Customers who never came back sink, instead of heading the call list for ever.
const NEAREST_DUE_FIRST = `abs(julianday(nextMaintenanceDate) - julianday($today)),
  ${NEWEST_FIRST}`;

/**
 * @param {{filter: string, limit: number, today: string, dueBy: string, matches?: number[]}}
 *   `filter` is 'all', 'due' or a status. `matches` are a search's row ids, best first.
 */
export function listJobCards(db, {filter, limit, today, dueBy, matches}) {
  const source = matches
    ? 'json_each($matches) AS match CROSS JOIN jobs ON jobs.rowid = match.value'
    : 'jobs';
  const condition = {all: 'true', due: IS_DUE}[filter] ?? 'status = $filter';
  const unsearchedOrder = filter === 'due' ? NEAREST_DUE_FIRST : NEWEST_FIRST;
  const sql = `
    SELECT jobs.id, plate, model, color, customerName, jobDate, status,
      iif(${IS_DUE}, nextMaintenanceDate, NULL) AS maintenanceDue,
      ${FIRST_BEFORE_PHOTO} AS photoUri
    FROM ${source} WHERE ${condition}
    ORDER BY ${matches ? 'match.rowid' : unsearchedOrder} LIMIT $limit`;
  const params = {
    $matches: JSON.stringify(matches),
    $filter: filter,
    $limit: limit,
    $today: today,
    $dueBy: dueBy,
  };
  const used = Object.entries(params).filter(([name]) => sql.includes(name));
  return selectRows(db, sql, Object.fromEntries(used));
}

/** Every job's keys, newest first. One JSON value crosses from SQLite far faster than 5,000 rows. */
export async function readSearchEntries(db) {
  const json = await selectValue(
    db,
    `SELECT json_group_array(json_object('rowId', rowId, 'plateKey', plateKey,
       'modelKey', modelKey, 'customerKey', customerKey,
       'numberKey', lower(replace(number, '-', ''))))
     FROM (SELECT rowid AS rowId, * FROM jobs ORDER BY ${NEWEST_FIRST})`,
  );
  return JSON.parse(json);
}
