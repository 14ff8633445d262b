/** Captures a web address without its trailing punctuation, so `split` returns links at odd indexes. */
const LINK_PATTERN = /(\b(?:https?:\/\/|www\.)\S*[^\s.,;:!?)"'»”])/i;

interface TextPart {
  text: string;
  /** Always `http` or `https`. Undefined for plain text. */
  url?: string;
}

export function splitTextLinks(fullText: string): TextPart[] {
  return fullText.split(LINK_PATTERN).map((text, index) => {
    if (index % 2 === 0) return { text };
    // Android matches a scheme only in lower case, and keyboards capitalise the start of a line.
    const url = /^www/i.test(text)
      ? `https://${text}`
      : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    return { text, url };
  });
}
