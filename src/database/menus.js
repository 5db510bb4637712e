import {selectColumn, selectRows, selectValue} from './rows';

export function listMenus(db, jobId) {
  return selectRows(
    db,
    'SELECT * FROM menus WHERE jobId = ? ORDER BY sortOrder',
    [jobId],
  );
}

export function countJobPhotos(db, jobId) {
  return selectValue(
    db,
    'SELECT count(*) FROM menus JOIN photos ON photos.menuId = menus.id WHERE jobId = ?',
    [jobId],
  );
}

export function listStagePhotoIds(db, menuId, stage) {
  return selectColumn(
    db,
    'SELECT id FROM photos WHERE menuId = ? AND stage = ? ORDER BY sortOrder',
    [menuId, stage],
  );
}

export function nextPhotoOrder(db, menuId) {
  return selectValue(
    db,
    'SELECT coalesce(max(sortOrder) + 1, 0) FROM photos WHERE menuId = ?',
    [menuId],
  );
}
