const DEVANAGARI_ZERO = 0x966;

/** Typed text with Devanagari digits made Western, and spaces removed. */
export const plainDigits = (text) =>
  text.replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO).replace(/\s/g, "");
