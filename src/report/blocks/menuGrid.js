// Every menu with its first Before and After, in the room that a certificate has left.
import {
  at,
  rule,
  sideBySide,
  stack,
  tallest,
  textLines,
} from '../layout/shapes';
import {shorten} from '../layout/wrap';
import {bestArrangement} from './menuArrangement';
import {photoFrame} from './photoFrame';
import {PAIR_STAGES} from './photoRows';

function drawCard(doc, layout, {pair, names}, namesHeight) {
  const {beside, gap, width, namesWidth, lineLimit} = layout;
  const {frameWidth, frameHeight} = layout;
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
  return beside
    ? {
        height: tallest([text, photos]),
        items: [at(0, 0, text), at(width - 2 * frameWidth - gap, 0, photos)],
      }
    : {
        height: namesHeight + photos.height,
        items: [at(0, 0, text), at(0, namesHeight, photos)],
      };
}

/**
 * `cutNotice(cut)` is the line under the grid if a name had to be cut.
 * @returns {Block & {cuts: {field, menuId}[]}}
 */
export function menuGrid(doc, room, cutNotice) {
  const layout = bestArrangement(doc, room);
  const {rows, cuts, pitch, beside, rowGap, captionStyle} = layout;
  const drawRow = ({cards, namesHeight}, index) => {
    const drawn = cards.map(card => drawCard(doc, layout, card, namesHeight));
    const {height, items} = sideBySide(drawn, pitch);
    const divider =
      beside && index > 0 ? [rule(-rowGap / 2 - 2, doc.width)] : [];
    return {height, items: [...divider, ...items]};
  };
  const notice =
    cuts.length > 0 && textLines([cutNotice(cuts[0])], captionStyle, doc.width);
  return {...stack([stack(rows.map(drawRow), rowGap), notice]), cuts};
}
