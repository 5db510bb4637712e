import {formatMoment} from '../../rules/dates';
import {photosInStage} from '../../rules/signedContent';
import {tidyLine} from '../../rules/text';
import {at, paragraph, rule, stack} from '../layout/shapes';
import {GAPS, TEXT} from '../style';
import {frameAspect, photoFrame, shrinkable} from './photoFrame';
import {labelled, sectionHead} from './section';
import {note} from './table';

const WIDEST_PHOTO = 440;
const TEXT_GAP = 18;

function entry(doc, {menu, photo}, index) {
  const title = doc.t('report.damage.entry', {number: index + 1});
  const facts = [
    labelled(
      doc,
      photo.imported ? 'report.damage.imported' : 'report.damage.taken',
      formatMoment(photo.takenAt, doc.language, 'long'),
    ),
    labelled(doc, 'report.menu', menu.name),
  ].join('\n');

  return photoSize => {
    const photoWidth = Math.min(photoSize * 1.1, WIDEST_PHOTO);
    const textLeft = photoWidth + TEXT_GAP;
    const width = doc.width - textLeft;
    const text = stack(
      [
        {height: 1, items: [rule(0, width)]},
        paragraph(title, TEXT.captionTitle, width),
        photo.comment && paragraph(tidyLine(photo.comment), TEXT.body, width),
        paragraph(facts, TEXT.note, width),
      ],
      GAPS.block / 2,
    );
    return shrinkable(photoWidth / Math.max(1, frameAspect(photo)), height => ({
      height: Math.max(height, text.height),
      items: [
        at(0, 0, photoFrame(doc, photo, photoWidth, height)),
        at(textLeft, 0, text),
      ],
    }));
  };
}

/** @returns {(photoSize) => Section} */
export function damageLog(doc) {
  const entries = doc.menus
    .flatMap(menu =>
      photosInStage([menu], 'existingDamage').map(photo => ({menu, photo})),
    )
    .map((damage, index) => entry(doc, damage, index));
  const head = sectionHead(doc, {title: doc.t('report.damage.title')});
  const none = note(doc.t('report.damage.none'), doc.width);
  return photoSize => ({
    ...head,
    blocks: entries.length > 0 ? entries.map(draw => draw(photoSize)) : [none],
  });
}
