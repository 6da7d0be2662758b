// Spaces, dashes of every kind, and the invisible marks that contact apps wrap a number in.
const DECORATION = /[\s().\u2212\p{Pd}\p{Cf}]/gu;
// The leading 0 is dropped after +82, and lost by spreadsheets.
const KOREAN_MOBILE = /^(?:tel:)?(?:(?:\+|00)?82)?0?(1\d{8,9})$/i;

/** A Korean mobile number as its 10 or 11 digits, however it was typed or pasted, or null. */
export const normalisePhone = (text) => {
  const found = KOREAN_MOBILE.exec(text.normalize('NFKC').replace(DECORATION, ''));
  return found && `0${found[1]}`;
};

/** "01012345678" as "010-1234-5678". */
export const formatPhone = (digits) => digits.replace(/^(\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
