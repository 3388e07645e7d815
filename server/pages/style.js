import { colors, fontFamily, fontSizes, layout, radii, shadows } from '#rules/tokens.js';

const variables = (palette) =>
  Object.entries(palette)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

export const style = `
  :root { color-scheme: light dark; ${variables(colors.light)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(colors.dark)} } }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  body {
    max-width: ${layout.content}px; margin: auto; padding: ${layout.gutter}px;
    background: var(--page); color: var(--body);
    font: ${fontSizes.body}px/1.5 ${fontFamily}; overflow-wrap: anywhere
  }
  a { color: var(--brand); text-decoration: none }
  a:hover, a:active { opacity: .8 }
  ul { list-style: none }
  svg { flex: none; width: 18px; height: 18px }
  h1, h2 { color: var(--heading); line-height: 1.25 }
  h1 { font-size: ${fontSizes.pageTitle}px }
  h2 { font-size: ${fontSizes.sheetTitle}px; margin-bottom: 8px }
  .wordmark { display: inline-block; font-size: ${fontSizes.wordmark}px; font-weight: 300; color: var(--heading) }
  .wordmark b { font-weight: 700; color: var(--brand) }
  section {
    margin-top: ${layout.cardGap}px; padding: 20px; overflow: hidden;
    background: var(--card); border-radius: ${radii.card}px; box-shadow: ${shadows.card}
  }
  .summary { display: flex; gap: 16px; justify-content: space-between; align-items: center; margin-top: 16px }
  .portrait {
    flex: none; width: min(34vw, 168px); height: auto; aspect-ratio: 1;
    border-radius: ${radii.sheet}px; object-fit: cover; background: var(--tint)
  }
  .facts li, .links a { display: flex; gap: 12px; align-items: center; min-height: ${layout.touchTarget}px; font-weight: 500 }
  .disc { flex: none; display: grid; place-items: center; width: 32px; height: 32px; border-radius: 50%; background: var(--pill); color: var(--onPill) }
  .bio { margin-top: 16px; white-space: pre-line }
  .actions {
    display: flex; flex-wrap: wrap; gap: 12px; margin: 20px -20px -20px; padding: 16px 20px;
    background: var(--conversation); border-top: 1px solid var(--line)
  }
  .pill {
    display: inline-flex; flex: 1; gap: 8px; justify-content: center; align-items: center;
    min-height: ${layout.touchTarget}px; padding: 0 20px; border: 1px solid var(--inputBorder); border-radius: 99px;
    background: var(--card); color: var(--heading); font-weight: 600; white-space: nowrap
  }
  .filled { background: var(--brand); border-color: var(--brand); color: var(--onBrand) }
  .services li { display: flex; gap: 16px; justify-content: space-between; padding: 12px 0 }
  .services li + li { border-top: 1px solid var(--line) }
  .services b { flex: none; max-width: 55%; text-align: end; color: var(--heading); font-weight: 600 }
  .gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(30%, 150px), 1fr)); gap: 8px; margin-top: 12px }
  .gallery img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; border-radius: ${radii.control}px; background: var(--fill) }
  .gallery li:first-child { grid-column: 1 / -1 }
  .gallery li:first-child img { aspect-ratio: 4 / 3 }
  .notice { display: grid; gap: 8px; justify-items: center; padding: 32px 20px; text-align: center }
  .notice h2 { margin: 0 }
  .notice p { margin-bottom: 8px; color: var(--secondary) }
  .notice .disc { width: 64px; height: 64px }
  .notice .disc svg { width: 30px; height: 30px }
  .stack, form { display: grid; gap: 16px }
  .stack .pill { padding-block: 10px; white-space: normal; text-align: center }
  .stack li + li { margin-top: 8px }
  .quiet { color: var(--secondary); font-size: ${fontSizes.secondary}px }
  blockquote { padding: 12px 16px; border-radius: ${radii.bubble}px; background: var(--tint); color: var(--heading); white-space: pre-line }
  button, input, select, textarea { font: inherit; color: var(--heading) }
  button, summary { cursor: pointer }
  label { display: grid; gap: 4px }
  label b { font-size: ${fontSizes.secondary}px; font-weight: 600 }
  input, select, textarea {
    width: 100%; min-height: ${layout.touchTarget}px; padding: 10px 12px; resize: vertical;
    border: 1px solid var(--inputBorder); border-radius: ${radii.input}px; background: var(--fill)
  }
  .tick { display: flex; gap: 12px; align-items: center; min-height: ${layout.touchTarget}px; font-weight: 500 }
  .tick input { flex: none; width: 24px; min-height: 24px; accent-color: var(--brand) }
  summary { padding: 10px 0; color: var(--brand); font-weight: 600 }
  .prose > * + * { margin-top: 8px }
  .prose h2 { margin-top: 24px }
  .prose ul, .prose ol { padding-left: 24px; list-style: revert }
  .prose a { text-decoration: underline }
  .danger { color: var(--danger); border-color: var(--danger) }
`
  .replace(/\s+/g, ' ')
  .trim();
