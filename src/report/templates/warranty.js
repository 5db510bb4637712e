import {STAGES} from '../../rules/choices';
import {damageLog} from '../blocks/damageLog';
import {gallery} from '../blocks/photoRows';
import {labelled, menuTitle, sectionHead} from '../blocks/section';
import {flowingText} from '../blocks/table';
import {wordingFields} from '../blocks/warrantyTerms';
import {fillPages} from '../layout/fillPages';
import {certificate} from './certificate';

const USUAL_PHOTO_SIZE = 260;
// Damage photos appear once, in the log.
const GALLERY_STAGES = STAGES.filter(stage => stage !== 'existingDamage');

function menuSection(doc, menu) {
  const head = sectionHead(doc, {
    id: menu.id,
    title: labelled(doc, 'report.photos', menuTitle(doc, menu)),
    subtitle:
      menu.productName && labelled(doc, 'report.product', menu.productName),
  });
  const photos = gallery(doc, menu, GALLERY_STAGES);
  return photoSize => ({...head, blocks: photos(photoSize)});
}

function wordingSection(doc, field) {
  const head = sectionHead(doc, {id: field, title: doc.t(`report.${field}`)});
  const blocks = [flowingText(doc.warranty[field], doc.width)];
  return () => ({...head, blocks});
}

function proPages(doc) {
  const sections = [
    ...wordingFields(doc).map(field => wordingSection(doc, field)),
    damageLog(doc),
    ...doc.menus.map(menu => menuSection(doc, menu)),
  ];
  return fillPages(sections, USUAL_PHOTO_SIZE, doc.height);
}

export function warranty(doc) {
  const extra = doc.isPro ? proPages(doc) : null;
  const {items, cuts} = certificate(doc, ({field, menuId}) =>
    extra ? 1 + extra.firstPages.get(menuId ?? field) : null,
  );
  return {pages: [items, ...(extra?.pages ?? [])], cuts};
}
