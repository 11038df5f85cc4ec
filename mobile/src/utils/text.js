/** The server counts code points, while `length` counts an emoji twice. */
export const countCodePoints = (text) => [...text].length;

/** Trims `text`, and removes what the server refuses: U+0000 and lone surrogates. */
export const normalizeText = (text) => text.toWellFormed().replaceAll('\0', '').trim();
