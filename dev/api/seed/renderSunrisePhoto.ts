import sharp from "sharp";

const SUNRISE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3B2A66"/><stop offset=".6" stop-color="#E2677A"/><stop offset="1" stop-color="#FFC25C"/>
  </linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#B5587A"/><stop offset="1" stop-color="#2E2A5C"/></linearGradient>
  <rect width="1200" height="500" fill="url(#sky)"/>
  <circle cx="720" cy="480" r="110" fill="#FFE9A8"/>
  <path d="M0 500V390l130-70 110 80 90-20 120 120z" fill="#3A2450"/>
  <rect y="500" width="1200" height="300" fill="url(#sea)"/>
  <path d="M620 525h200M650 560h140M630 595h180M680 630h80" stroke="#FFD98A" stroke-width="10" stroke-linecap="round" opacity=".8"/>
  <path d="M0 660q500 10 1200 110v30H0z" fill="#21161F"/>
</svg>`;

export function renderSunrisePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(SUNRISE_SVG)).jpeg().toBuffer();
}
