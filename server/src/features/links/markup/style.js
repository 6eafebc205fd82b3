import { html } from '../../../http/page.js';

// Match Detail's look, on top of the frame's. `--ink` and `--tint` are an answer's two colours.
// prettier-ignore
export const STYLE = html`<style>
  main { margin-top: 0 }
  .brand { margin-bottom: 12px }
  section { padding: 16px }
  section + section { border-top: 1px solid #ffffff12 }
  h1 { font-size: 20px }
  h2 { font-size: 18px; line-height: 1.3; font-weight: 800 }
  h3 { font-size: 14px; color: var(--ink) }
  p { font-size: 14px; white-space: normal }
  b { color: #fff }
  svg { flex: none; width: 18px; height: 18px; fill: none; stroke: currentColor; stroke-width: 2;
    stroke-linecap: round; stroke-linejoin: round }
  :focus-visible { outline: 2px solid #fff; outline-offset: 2px }
  .yes, .placed, .ready, .enough { --ink: #2ed573; --tint: #2ed57326 }
  .maybe, .waiting { --ink: #ff8f00; --tint: #ff8f0026 }
  .no { --ink: #f5584c; --tint: #f5584c26 }
  .none { --ink: #a0aab5; --tint: #ffffff12 }
  .short { --ink: #fc0 }
  h3, button, .row, .note { display: flex; align-items: center; gap: 8px }
  header.row { gap: 12px }
  .logos { display: flex }
  .logo { width: 52px; height: 52px; margin: 0; border-width: 2px; border-radius: 16px; font-size: 17px }
  .logo + .logo { margin-left: -8px }
  .apart { flex-wrap: wrap; justify-content: space-between; row-gap: 0 }
  .apart span { color: var(--ink); font-weight: 700 }
  .bars { display: flex; gap: 4px; margin-top: 8px }
  .bars i { flex: 1; height: 8px; border-radius: 4px; background: #ffffff1f }
  .bars .on { background: var(--ink) }
  .note { padding: 10px 12px; border-radius: 14px; color: var(--ink); background: var(--tint); font-weight: 600 }
  form { display: flex; flex-wrap: wrap; gap: 8px }
  button { flex: auto; justify-content: center; gap: 4px; min-height: 52px; padding: 0 4px; border-radius: 14px;
    border: 1px solid #ffffff26; color: #fff; background: #1a1a1a; font: inherit; font-weight: 700;
    white-space: nowrap; cursor: pointer }
  button svg { color: var(--ink) }
  button:active { opacity: .65 }
  [aria-pressed=true], [aria-pressed=true] svg { color: #000; background: var(--ink) }
  a.main { margin: 0 }
  a.quiet { min-height: 44px; padding: 0; border: 0; color: #a0aab5; background: none; font-size: 14px;
    font-weight: 400; text-decoration: underline }
  .names, .stack { display: grid; gap: 8px }
  .names li { padding: 0; font-size: 14px; color: #fff; background: none }
  .names span { display: block; padding: 4px 10px; border-radius: 14px; background: #ffffff12 }
  .names a { display: flex; justify-content: center; gap: 4px; min-width: 44px; min-height: 44px; padding: 4px 14px; border-radius: 22px; color: #fff;
    background: #1a1a1a; border-color: #ffffff26; font-weight: 600 }
</style>`;
