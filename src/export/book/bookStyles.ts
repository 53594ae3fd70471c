// WebKit prints no CSS columns and splits flex and grid items badly, so the layout uses floats,
// tables and inline blocks. It also scales lengths differently from Chromium, so every height that
// must fit a page is a share of the text width. The text area is 1.47 times as high as it is wide.
import type { Size } from '../../domain/geometry';
import { getAccents, THEME_COLORS, type AccentColors } from '../../shared/theme/palette';

export const COVER_COLORS = THEME_COLORS.dusk;
const { snow: PAPER, moss: MOSS } = THEME_COLORS;
const ACCENTS = getAccents(false, false);
const TIMELINE_ACCENT: AccentColors = {
  accent: MOSS.secondaryText,
  fill: MOSS.background,
  border: MOSS.border,
  title: MOSS.text,
  text: MOSS.secondaryText,
};

export interface FontFace {
  weight: number;
  style: 'normal' | 'italic';
  dataUri: string;
}

export function formatPercentage(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

/** Returns the CSS width at which a figure is at most `maxHeightRatio` text widths high. */
export function getFigureWidth({ width, height }: Size, maxHeightRatio: number): string {
  return formatPercentage(Math.min(1, (maxHeightRatio * width) / height));
}

function formatFontFace({ weight, style, dataUri }: FontFace): string {
  return `@font-face { font-family: Figtree; font-weight: ${weight}; font-style: ${style}; font-display: swap; src: url(${dataUri}); }`;
}

function formatAccentClass([className, colors]: [string, AccentColors]): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `.${className} { ${variables.join(' ')} }`;
}

/** The margins equal those that the printer passes to iOS, which ignores `@page`. */
const PAGE_STYLES = `
@page { size: A4; margin: 54pt 48pt;
  @bottom-center { content: counter(page); font: 8.5pt Figtree, sans-serif; color: ${PAPER.secondaryText}; } }
@page :first { @bottom-center { content: none; } }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { --muted: ${PAPER.secondaryText}; --rule: 0.75pt solid ${PAPER.divider};
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10pt/1.5 Figtree, sans-serif; color: ${PAPER.text}; overflow-wrap: break-word; }
h1, h2, h3, h4 { font-weight: 800; line-height: 1.2; page-break-after: avoid; page-break-inside: avoid; }
h2 { font-size: 28pt; letter-spacing: -0.02em; }
h3 { font-size: 18pt; color: var(--title); }
a { color: inherit; text-decoration: none; }
small { font-size: 8.5pt; font-weight: 400; color: var(--muted); }
h3 small { float: right; margin-left: 12pt; line-height: 16pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { text-align: left; vertical-align: baseline; }
th { font-size: 8.5pt; font-weight: 400; color: var(--muted); }
li { list-style: none; }
nav, section, .map-page + .map-page { page-break-before: always; }
header, aside, figure, svg, .unbroken, .marker, .relationships tr { page-break-inside: avoid; }
.text { white-space: pre-wrap; }
.name { font-weight: 700; color: var(--text); }
.kicker { font-size: 8pt; font-weight: 800; letter-spacing: 0.1em; text-transform: uppercase; color: var(--text); }
.article-number { float: right; margin-left: 12pt; letter-spacing: 0; }
.badge { display: inline-block; width: 17pt; border-radius: 9pt; background: var(--text); color: white;
  font-size: 8pt; font-weight: 800; line-height: 17pt; text-align: center; white-space: nowrap; }
.section-heading { margin-bottom: 18pt; padding: 16pt 20pt; border-top: 5pt solid var(--accent);
  border-radius: 0 0 10pt 10pt; background: var(--fill); color: var(--title); }
.section-heading p { color: var(--text); }
.section-number { float: right; font-size: 48pt; font-weight: 800; line-height: 1; color: var(--border); }`;

const FRONT_PAGE_STYLES = `
.cover { position: relative; padding-top: 145%; overflow: hidden; border-radius: 12pt;
  background: ${COVER_COLORS.background}; color: ${COVER_COLORS.secondaryText}; --text: ${COVER_COLORS.warningText}; }
.cover-art { position: absolute; top: 0; width: 100%; height: 60%; object-fit: cover; background: white; }
.cover-initial { width: 130pt; margin: 30% auto 0; border-radius: 50%; background: ${COVER_COLORS.text};
  color: ${COVER_COLORS.background}; font-size: 68pt; font-weight: 800; line-height: 130pt; text-align: center; }
.cover-text { position: absolute; top: 66%; right: 8%; left: 8%; font-size: 14pt; }
.cover .kicker { font-size: 10pt; letter-spacing: 0.22em; }
h1 { margin: 8pt 0; font-size: 46pt; line-height: 1.08; letter-spacing: -0.02em; color: ${COVER_COLORS.text}; }
h1.long { font-size: 22pt; line-height: 1.15; }
.cover-bars { position: absolute; bottom: 4%; left: 8%; }
.cover-bars span { float: left; width: 22pt; height: 4pt; margin-right: 4pt; border-radius: 2pt; background: var(--border); }
.contents-section { margin-top: 11pt; padding-top: 11pt; border-top: var(--rule); }
.contents-section h3 { font-size: 13pt; }
.contents-section .badge { margin-right: 9pt; vertical-align: 1.5pt; }
.contents-links { margin: 3pt 0 0 26pt; font-size: 9pt; }
.contents-links a { display: inline-block; width: 33.3%; padding: 1.5pt 6pt 1.5pt 27pt; vertical-align: top; }
.contents-links b { float: left; margin-left: -27pt; font-size: 8pt; line-height: 14pt; color: var(--text); }`;

const ENTRY_STYLES = `
.entry { padding-bottom: 14pt; }
.entry + .entry { padding-top: 14pt; border-top: 1.25pt solid var(--border); }
.entry:last-child { padding-bottom: 0; }
.entry::after { content: ''; display: block; clear: both; }
.entry header { page-break-after: avoid; }
.entry-text { margin-left: 124pt; }
aside { float: left; width: 104pt; }
aside img { display: block; width: 100%; max-height: 180pt; object-fit: contain; border-radius: 10pt; }
.placeholder { height: 56pt; border-radius: 10pt; background: var(--fill); color: var(--text);
  font-size: 22pt; font-weight: 800; line-height: 56pt; text-align: center; }
.placeholder svg { width: 28pt; height: 100%; fill: none; stroke: var(--accent); stroke-width: 2; stroke-linejoin: round; }
.stats { margin-top: 6pt; font-size: 9pt; }
.stats tr + tr, .facts tr { border-top: var(--rule); }
.stats th { width: 42pt; }
.stats td { padding: 2pt 0; font-weight: 700; text-align: right; }
.summary { margin-top: 2pt; font-size: 11pt; font-style: italic; line-height: 1.35; color: var(--muted); }
.notes p, .notes ul, .notes hr { margin-top: 6pt; }
.notes h4 { margin-top: 9pt; font-size: 10pt; }
.notes .level-1 { font-size: 13pt; }
.notes .level-2 { font-size: 11pt; }
.notes h4 + *, .notes li p, .notes li ul { margin-top: 1pt; }
.notes li { padding-left: 16pt; min-height: 15pt; }
.notes hr { border: 0; border-top: var(--rule); }
.list-marker { float: left; min-width: 16pt; margin-left: -16pt; padding-right: 4pt; font-weight: 700; color: var(--text); }
blockquote { padding-left: 10pt; border-left: 2pt solid var(--border); font-style: italic; color: var(--title); }
.facts { margin-top: 10pt; font-size: 9pt; line-height: 1.32; }
.facts th { width: 84pt; padding: 3pt 6pt 0 0; vertical-align: top; }
.facts td { padding: 2.5pt 0; }
.reference { display: inline-block; min-width: 49.9%; max-width: 100%; padding-right: 6pt; vertical-align: top; }
.reference.detailed { display: block; }`;

const FIGURE_STYLES = `
.era { margin: 8pt 0; padding: 6pt 12pt; border-radius: 7pt; background: var(--fill); font-size: 12pt; line-height: 16pt; }
.marker { display: table; width: 100%; table-layout: fixed; }
.year { display: table-cell; width: 82pt; padding: 3pt 14pt 0 0; vertical-align: top; font-weight: 800; text-align: right; }
.marker-text { display: table-cell; padding: 3pt 0 3pt 14pt; border-left: 1.5pt solid ${MOSS.border}; }
.marker-text::before { content: ''; float: left; width: 7.5pt; height: 7.5pt; margin: 4pt 0 0 -18.5pt;
  border-radius: 50%; background: var(--accent); }
.marker-text small { margin-left: 4pt; }
.marker-text p { font-size: 9pt; }
.chart-drawing { display: block; margin: 0 auto 14pt; overflow: visible;
  font-weight: 700; text-anchor: middle; fill: ${PAPER.text}; }
.chart-drawing rect { fill: white; stroke-width: 1.5; }
.chart-drawing circle { fill: var(--fill); stroke: var(--border); stroke-width: 2; }
.node-initials { font-size: 20px; fill: var(--text); }
.node-name { stroke: white; stroke-width: 4; stroke-linejoin: round; paint-order: stroke; }
.relationships { margin-top: 8pt; }
.relationships td { padding: 4pt 8pt 4pt 0; border-bottom: var(--rule); }
.dot { display: inline-block; width: 7pt; height: 7pt; margin-right: 6pt; border-radius: 50%; }
figure { position: relative; margin: 12pt auto 14pt; border-radius: 8pt; background: var(--fill); }
figure img { position: absolute; top: 0; width: 100%; height: 100%; border-radius: 8pt; background: white; }
figcaption { position: absolute; top: 12pt; width: 100%; text-align: center; color: var(--text); }
.pin { position: absolute; box-sizing: content-box; margin: -10pt; border: 1.5pt solid white; border-radius: 50%; }
.legend li { display: inline-block; width: 33.3%; padding: 0 8pt 6pt 23pt; vertical-align: top; font-size: 9pt; line-height: 1.3; }
.legend .badge { float: left; margin-left: -23pt; }
.legend small { display: block; }`;

export function buildStyleSheet(fontFaces: readonly FontFace[]): string {
  const accents = { ...ACCENTS, timeline: TIMELINE_ACCENT, chart: ACCENTS.character };
  return [
    ...fontFaces.map(formatFontFace),
    ...Object.entries(accents).map(formatAccentClass),
    PAGE_STYLES,
    FRONT_PAGE_STYLES,
    ENTRY_STYLES,
    FIGURE_STYLES,
  ].join('\n');
}
