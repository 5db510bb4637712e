// Every menu with its first Before and After, in the room that a certificate has left.
// Each way of arranging them is tried, and the one with the largest photos wins.
import {photosInStage} from '../../rules/signedContent';
import {
  at,
  inRowsOf,
  rule,
  sideBySide,
  stack,
  sum,
  tallest,
  textLines,
} from '../layout/shapes';
import {shorten, wrap} from '../layout/wrap';
import {COLORS, boldStyle, textStyle} from '../style';
import {USUAL_ASPECT, frameAspect, isPrintable, photoFrame} from './photoFrame';
import {PAIR_STAGES} from './photoRows';
import {labelled, menuTitle} from './section';

// By the number of columns, from one.
const DENSITIES = [
  {name: 13, detail: 10, gap: 10},
  {name: 11, detail: 9, gap: 8},
  {name: 9.5, detail: 8, gap: 5},
  {name: 8.5, detail: 7.5, gap: 4},
  {name: 7.5, detail: 7, gap: 3},
];
const LINE_LIMITS = [8, 3, 2, 1];
const NAMES_SHARE_BESIDE = 0.28;
const EMPTY_FRAME_HEIGHT = 56;
// Names are cut only where that makes the photos twice as tall.
const CUT_PENALTY = 0.5;

/** The measures of one arrangement: names above the photos, or `beside` them. */
function gridOf(doc, columns, beside) {
  const {name, detail, gap} = DENSITIES[columns - 1];
  const columnGap = 2.5 * gap;
  const width = (doc.width - columnGap * (columns - 1)) / columns;
  const namesWidth = beside ? width * NAMES_SHARE_BESIDE : width;
  const pairWidth = beside ? width - namesWidth - gap : width;
  return {
    columns,
    beside,
    gap,
    width,
    namesWidth,
    pitch: width + columnGap,
    frameWidth: (pairWidth - gap) / 2,
    captionStyle: boldStyle(detail, COLORS.accent),
    styles: {
      menuName: boldStyle(name, COLORS.ink, 1.35),
      productName: textStyle(detail, COLORS.quiet, 1.35),
    },
  };
}

function wrappedNames(doc, menu, {columns, styles, namesWidth}) {
  const product =
    menu.productName && columns <= 2
      ? labelled(doc, 'report.product', menu.productName)
      : menu.productName;
  return Object.entries({menuName: menuTitle(doc, menu), productName: product})
    .filter(([, text]) => text)
    .map(([field, text]) => ({
      field,
      style: styles[field],
      lines: wrap(text, styles[field], namesWidth),
    }));
}

function arrangement(grid, cards, lineLimit, room, aspect) {
  const {beside, gap, columns, frameWidth, captionStyle} = grid;
  const namesHeight = card =>
    sum(
      card.names.map(
        ({lines, style}) =>
          Math.min(lines.length, lineLimit) * style.lineHeight,
      ),
    );
  const rows = inRowsOf(columns, cards).map(row => ({
    cards: row,
    namesHeight: Math.max(...row.map(namesHeight)) + gap / 2,
  }));
  const cuts = cards.flatMap(({menu, names}) =>
    names
      .filter(({lines}) => lines.length > lineLimit)
      .map(({field}) => ({field, menuId: menu.id})),
  );
  const above = beside ? 0 : sum(rows.map(row => row.namesHeight));
  const notice = cuts.length > 0 ? captionStyle.lineHeight : 0;
  const rowRoom = (room - notice - above + gap) / rows.length - gap;
  const frameHeight = Math.min(
    rowRoom - captionStyle.lineHeight - (beside ? gap : 0),
    aspect ? frameWidth / aspect : EMPTY_FRAME_HEIGHT,
  );
  const overflows = beside && rows.some(row => row.namesHeight > rowRoom - gap);
  const score = frameHeight * (cuts.length > 0 ? CUT_PENALTY : 1);
  return {...grid, rows, lineLimit, frameHeight, cuts, score, overflows};
}

/** The shape of the most upright photo, or null where there are none. */
function tallestAspect(cards) {
  const photos = cards.flatMap(card => card.pair).filter(isPrintable);
  return photos.length > 0 ? Math.min(...photos.map(frameAspect)) : null;
}

function bestArrangement(doc, room) {
  const pairs = doc.menus.map(menu => ({
    menu,
    pair: PAIR_STAGES.map(stage => photosInStage([menu], stage)[0]),
  }));
  const aspect = tallestAspect(pairs);
  const grids = [
    gridOf(doc, 1, true),
    ...DENSITIES.slice(0, pairs.length).map((_, index) =>
      gridOf(doc, index + 1, false),
    ),
  ];
  return grids
    .flatMap(grid => {
      const cards = pairs.map(card => ({
        ...card,
        names: wrappedNames(doc, card.menu, grid),
      }));
      return LINE_LIMITS.map(limit =>
        arrangement(grid, cards, limit, room, aspect),
      );
    })
    .filter(each => !each.overflows)
    .reduce((best, each) => (each.score > best.score ? each : best));
}

function drawCard(doc, layout, {pair, names}, namesHeight) {
  const {beside, gap, width, namesWidth, lineLimit, frameHeight} = layout;
  const frameWidth = beside
    ? Math.min(
        layout.frameWidth,
        Math.max(90, frameHeight * USUAL_ASPECT * 1.125),
      )
    : layout.frameWidth;
  const text = stack(
    names.map(({lines, style}) =>
      textLines(shorten(lines, lineLimit, style, namesWidth), style, width),
    ),
  );
  const frames = pair.map((photo, side) => {
    const caption = [doc.t(`common.stages.${PAIR_STAGES[side]}`)];
    return stack([
      photoFrame(doc, photo, frameWidth, frameHeight),
      textLines(caption, layout.captionStyle, frameWidth, 'center'),
    ]);
  });
  const photos = sideBySide(frames, frameWidth + gap);
  if (!beside) {
    return {
      height: namesHeight + photos.height,
      items: [at(0, 0, text), at(0, namesHeight, photos)],
    };
  }
  return {
    height: gap + tallest([text, photos]),
    items: [
      rule(0, width),
      at(0, gap, text),
      at(width - 2 * frameWidth - gap, gap, photos),
    ],
  };
}

/**
 * `cutNotice(cut)` is the line under the grid if a name had to be cut.
 * @returns {Block & {cuts: {field, menuId}[]}}
 */
export function menuGrid(doc, room, cutNotice) {
  const layout = bestArrangement(doc, room);
  const {rows, cuts, pitch, gap, captionStyle} = layout;
  const drawRow = ({cards, namesHeight}) =>
    sideBySide(
      cards.map(card => drawCard(doc, layout, card, namesHeight)),
      pitch,
    );
  const notice =
    cuts.length > 0 && textLines([cutNotice(cuts[0])], captionStyle, doc.width);
  return {...stack([stack(rows.map(drawRow), gap), notice]), cuts};
}
