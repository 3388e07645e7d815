import { HEADER_TEXT_SCALE } from '#mobile/constants/text-scale.js';
import { fontSizes } from '#rules/tokens.js';

// As maxFontSizeMultiplier limits them on a phone, where a browser has no such thing.
const capped = {
  '[role=tab] *': 1.3,
  '[role=radio] *': 1.5,
  h1: 1.5,
  '[data-testid=header-title] *': HEADER_TEXT_SCALE,
  '[data-testid=sheet-title]': 1.5,
  '[data-testid=wordmark][dir], [data-testid=wordmark] *, [data-testid=picture-caption] *': 1,
};

/** Sets the page's text as a phone does at 200%. */
export function doubleText(page) {
  const sizes = Object.entries(fontSizes).map(([name, size]) => {
    const className = `.text-size-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    return `${className} { font-size: calc(${size}px * var(--scale)); line-height: 1.35 }`;
  });
  const caps = Object.entries(capped).map(([where, most]) => `${where} { --scale: ${most} }`);
  const input = `input, textarea { font-size: ${2 * fontSizes.body}px !important }`;
  return page.addStyleTag({
    content: [':root { --scale: 2 }', ...sizes, ...caps, input].join('\n'),
  });
}

/**
 * Texts that spill out of their box or off the screen, other than in a row that scrolls sideways,
 * and headings that have lost a line.
 */
export const cutOff = (page) =>
  page.locator('[class*=text-size-]').evaluateAll((texts) => {
    const scrollsSideways = (element) =>
      Boolean(element) &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const spills = (text) => {
      const { left, right } = text.getBoundingClientRect();
      const isOffScreen = (left < 0 || right > window.innerWidth) && !scrollsSideways(text);
      const isShortened = text.role === 'heading' && text.scrollHeight > text.clientHeight * 1.2;
      return isOffScreen || isShortened || text.scrollWidth > text.clientWidth + 1;
    };
    return texts
      .filter((text) => text.checkVisibility() && spills(text))
      .map((text) => text.textContent);
  });
