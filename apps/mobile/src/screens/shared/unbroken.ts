/** For a figure within a sentence: a line must not end between it and its minus sign or its unit. */
export const unbroken = (figure: string): string => figure.replaceAll(' ', '\u00A0').replace('−', '−\u2060');
