// The Warranty template's first page, which is always exactly one page.
import {jobTable, titleLine} from '../blocks/jobFacts';
import {menuGrid} from '../blocks/menuGrid';
import {signOff} from '../blocks/signOff';
import {note} from '../blocks/table';
import {termBand, wording} from '../blocks/warrantyTerms';
import {at, paragraph, stack, sum} from '../layout/shapes';
import {TEXT} from '../style';

const SECTION_GAP = {crowded: 10, usual: 20, most: 36};
const CROWDED_MENUS = 4;
const TERMS_GAP = 8;

/** The height that the menus keep, however long the warranty's wording is. */
const leastMenusHeight = count => (count > 0 ? 150 + 16 * count : 20);

/**
 * `pageWith(cut)` is the page that has all of a text that is cut here, or null.
 * @returns {{items: object[], cuts: {field, fullTextPage, menuId?}[]}}
 */
export function certificate(doc, pageWith) {
  const {t, width, height, menus} = doc;
  const cutNotice = (kind, cut) => {
    const page = pageWith(cut);
    return t(`report.cut.${kind}.${page ? 'seePage' : 'askIssuer'}`, {page});
  };

  const title = stack(
    [
      titleLine(doc),
      paragraph(t(`report.certify.${doc.kind}`), TEXT.body, width, 'center'),
    ],
    4,
  );
  const facts = jobTable(doc);
  const band = termBand(doc);
  const foot = signOff(doc);
  const heightOf = blocks => sum(blocks.map(block => block.height));

  const leastGap =
    menus.length > CROWDED_MENUS ? SECTION_GAP.crowded : SECTION_GAP.usual;
  const gaps = 4 * leastGap + TERMS_GAP;
  const room = height - heightOf([title, facts, band, foot]) - gaps;
  const terms = wording(doc, room - leastMenusHeight(menus.length), field =>
    cutNotice('text', {field}),
  );
  const work =
    menus.length > 0
      ? menuGrid(doc, room - terms.height, cut => cutNotice('names', cut))
      : {...note(t('report.noMenus'), width), cuts: []};

  const body = [title, facts, work, stack([band, terms], TERMS_GAP)];
  const spare = height - heightOf([...body, foot]);
  const gap = Math.min(spare / body.length, SECTION_GAP.most);
  return {
    items: [at(0, 0, stack(body, gap)), at(0, height - foot.height, foot)],
    cuts: [...terms.cuts, ...work.cuts].map(cut => ({
      ...cut,
      fullTextPage: pageWith(cut),
    })),
  };
}
