/** `18:30`, `18.30`, `18,30`, `18h30`, `18'30`, `18:30:00`, `18:30 h`, `18` and `6:30 p. m.` */
const TIME_PATTERN =
  /^(?<hours>\d{1,2})(?: ?[:.,h'’] ?(?<minutes>[0-5]\d)(?::[0-5]\d)?)? ?(?:h|hs|hrs|horas|(?<meridiem>[ap])\.? ?m)?\.?$/;

/** `18.5` is 18:50 without its trailing zero, or 18:30 in decimal hours. */
export function isAmbiguousTime(text: string): boolean {
  return /^\d{1,2}[.,]5$/.test(text);
}

/** Returns `HH:mm` from `00:00` to `24:00`, or undefined. */
export function parseTimeText(text: string): string | undefined {
  // A spreadsheet stores a typed `18.30` as the number 18.3.
  const paddedText = /^\d{1,2}[.,][0-4]$/.test(text) ? `${text}0` : text;
  const groups = TIME_PATTERN.exec(paddedText.toLowerCase())?.groups;
  if (!groups) return undefined;

  const { minutes = "00", meridiem } = groups;
  let hours = Number(groups.hours);
  if (meridiem) {
    if (hours > 12) return undefined;
    hours = (hours % 12) + (meridiem === "p" ? 12 : 0);
  }
  const time = `${String(hours).padStart(2, "0")}:${minutes}`;
  return time <= "24:00" ? time : undefined;
}

/** `18:30 - 19:30`, `23:00–00:30`, `20:00 a 21:00` and `de 18 a 19 h`. */
const TIME_RANGE_PATTERN =
  /^\D*(?<start>\d.*?)(?: ?[-‐‑‒–—−/→] ?| (?:a|a las|hasta|to|à|bis|alle|às) )(?<end>\d.*)$/i;

export function parseTimeRangeText(text: string): { startTime: string; endTime: string } | undefined {
  const { start = "", end = "" } = TIME_RANGE_PATTERN.exec(text)?.groups ?? {};
  const startTime = parseTimeText(start);
  const endTime = parseTimeText(end);
  return startTime && endTime ? { startTime, endTime } : undefined;
}
