const NARROW = /[\s.,:'’/|iljtfrI]/;
const WIDE = /[MWmw%—▲▼]/;

/** A little more than the system fonts need. Tables and charts must know it before anything is drawn. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const letter of text) {
    if (letter >= '0' && letter <= '9') ems += 0.62;
    else ems += NARROW.test(letter) ? 0.32 : WIDE.test(letter) ? 0.9 : letter === letter.toUpperCase() ? 0.66 : 0.57;
  }
  return Math.ceil(ems * fontSize);
}
