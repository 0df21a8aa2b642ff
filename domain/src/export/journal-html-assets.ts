export const JOURNAL_STYLESHEET = `
@page { margin: 22mm 24mm; }
body { margin: 0; color: #1f2140; font: 11.5pt/1.55 'Iowan Old Style', 'Noto Serif', Georgia, serif; }
h1, h2, h3 { margin: 0; font-weight: normal; line-height: 1.2; }
h2, h3, .details:not(:last-child) { break-after: avoid; }
p { margin: 0; orphans: 2; widows: 2; }

.cover { padding-top: 32mm; text-align: center; break-after: page; }
.cover svg { width: 64mm; }
.cover h1 { margin: 14mm 0 5mm; font-size: 36pt; }
.cover .period { font-size: 13pt; font-style: italic; }
.cover .details { margin-top: 26mm; }

h2 { margin: 14mm 0 8mm; font-size: 22pt; text-align: center; break-inside: avoid; }
h2::after { content: ''; display: block; width: 14mm; margin: 4mm auto 0; border-top: 1pt solid #d9a85c; }
h3 { font-size: 14pt; color: #3b3f8f; }
article { margin-bottom: 9mm; }
.saved-verses { break-before: page; }
.saved-verses article { break-inside: avoid; }

.details {
  margin: 1.5mm 0 2.5mm;
  color: #63647a;
  font: 8pt/1.6 -apple-system, Roboto, sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.user-text p { min-height: 0.7em; white-space: pre-wrap; overflow-wrap: anywhere; }
.references { margin-top: 2.5mm; color: #92560e; font-size: 10pt; font-style: italic; break-before: avoid; }
.saved-verses .user-text { margin-top: 3mm; padding-left: 4mm; border-left: 1.5pt solid #d9a85c; color: #63647a; }
`;

export const COVER_ILLUSTRATION = `
<svg viewBox="0 0 200 240" role="img" aria-label="Sunrise over hills">
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0" stop-color="#4c5a9e"/>
    <stop offset="0.4" stop-color="#9c89bc"/>
    <stop offset="0.7" stop-color="#fac9a8"/>
  </linearGradient>
  <clipPath id="arch"><path d="M0 100a100 100 0 0 1 200 0V240H0Z"/></clipPath>
  <g clip-path="url(#arch)">
    <rect width="200" height="200" fill="url(#sky)"/>
    <circle cx="100" cy="162" r="68" fill="#fff7df" opacity="0.12"/>
    <circle cx="100" cy="162" r="47" fill="#fff7df" opacity="0.22"/>
    <circle cx="100" cy="162" r="30" fill="#fff7df"/>
    <path d="M0 166q42-22 98-2t102-11V220H0Z" fill="#8674a6"/>
    <path d="M0 182q56 15 108 0t92 4V230H0Z" fill="#514e86"/>
    <path d="M0 212q62-16 118-4t82-3V240H0Z" fill="#222650"/>
  </g>
</svg>`;
