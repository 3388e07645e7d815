import { HANDOVER_LIFE, handoverKey } from '#rules/handover.js';
import { html, trusted } from './html.js';

export const handoverScript = `
  const form = document.querySelector('[data-handover]');
  const key = form.dataset.handover;
  const inputs = [...form.elements].filter((input) => input.name);
  const slot = (input) => (input.type === 'checkbox' ? 'checked' : 'value');
  const keep = () => {
    const fields = Object.fromEntries(inputs.map((input) => [input.name, input[slot(input)]]));
    localStorage.setItem(key, JSON.stringify({ fields, at: Date.now() }));
  };
  form.oninput = keep;
  form.onsubmit = () => {
    try { keep(); } finally { location.assign(form.getAttribute('action')); }
  };
  const kept = JSON.parse(localStorage.getItem(key));
  if (kept && Date.now() - kept.at < ${HANDOVER_LIFE}) {
    for (const input of inputs) input[slot(input)] = kept.fields[input.name] ?? input[slot(input)];
  } else localStorage.removeItem(key);
`
  .replace(/\s+/g, ' ')
  .trim();

// The policy names the script by its hash, so not a character may change on the way.
const scriptElement = trusted(`<script>${handoverScript}</script>`);

/**
 * A form that keeps its named fields through a reload, and leads to the app's screen at `path`,
 * which reads them. They stay in the browser until then: "dialog" is the method that sends nothing.
 */
export const handoverForm = (path, fields, action) =>
  html`<form method="dialog" action="/app${path}" data-handover="${handoverKey(path)}">
      ${fields}<button class="pill filled">${action}</button>
    </form>
    ${scriptElement}`;

export const field = (label, control) => html`<label><b>${label}</b>${control}</label>`;

export const tickBox = (name, label) =>
  html`<label class="tick"><input type="checkbox" name="${name}" required />${label}</label>`;
