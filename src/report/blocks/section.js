import {at, box, paragraph, stack} from '../layout/shapes';
import {COLORS, TEXT} from '../style';

const INDENT = 12;

function heading(title, subtitle, width) {
  const text = stack([
    paragraph(title, TEXT.heading, width - INDENT),
    subtitle && paragraph(subtitle, TEXT.note, width - INDENT),
  ]);
  return {
    height: text.height + 8,
    items: [
      box(0, 3, 3, text.height - 5, {fill: COLORS.accent}),
      at(INDENT, 0, text),
    ],
  };
}

/** A Section but for its blocks. */
export function sectionHead({t, width}, {id, title, subtitle}) {
  return {
    id,
    heading: heading(title, subtitle, width),
    continued: heading(title + t('report.continued'), null, width),
  };
}

export function menuTitle({menus}, menu) {
  return menus.length > 1
    ? `${menus.indexOf(menu) + 1}. ${menu.name}`
    : menu.name;
}

/** Users' text is joined on, so that it is never read as part of a translation. */
export function labelled({t}, labelKey, text) {
  return t(labelKey) + t('report.colon') + text;
}
