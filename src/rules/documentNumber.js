// No I, O, Q, S or Z: they are misread as digits on paper or over the phone.
const LETTERS = 'ABCDEFGHJKLMNPRTUVWXY';

export const DOCUMENT_NUMBER = /^[A-Z]{2}\d\d-[A-Z]{2}\d\d$/;

function halfFrom(hex) {
  const value = parseInt(hex, 16);
  const letter = place => LETTERS[Math.floor(value / place) % LETTERS.length];
  const digits = String(value % 100).padStart(2, '0');
  return `${letter(100)}${letter(100 * LETTERS.length)}${digits}`;
}

/**
 * A number such as KD48-MP27, from the ends of a UUID or hex digest. It is not a
 * counter, because restoring an older backup would then issue numbers twice.
 */
export function documentNumberFrom(id) {
  return `${halfFrom(id.slice(0, 8))}-${halfFrom(id.slice(-8))}`;
}
