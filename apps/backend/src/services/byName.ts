/** `Saw 2` comes before `Saw 10`. */
export const byName = new Intl.Collator('en', { numeric: true }).compare;
