import {reportOpening} from '../blocks/jobFacts';
import {gallery} from '../blocks/photoRows';
import {menuTitle, sectionHead} from '../blocks/section';
import {flowingRow} from '../blocks/table';
import {fillPages} from '../layout/fillPages';

const USUAL_PHOTO_SIZE = 225;

function menuSection(doc, menu) {
  const head = sectionHead(doc, {title: menuTitle(doc, menu)});
  const {productName: product, workRecord, maintenanceNotes} = menu;
  const rows = Object.entries({product, workRecord, maintenanceNotes})
    .filter(([, text]) => text)
    .map(([key, text]) => flowingRow(doc.t(`report.${key}`), text, doc.width));
  const photos = gallery(doc, menu);
  return photoSize => ({...head, blocks: [...rows, ...photos(photoSize)]});
}

export function detail(doc) {
  const sections = doc.menus.map(menu => menuSection(doc, menu));
  return fillPages(sections, USUAL_PHOTO_SIZE, doc.height, reportOpening(doc));
}
