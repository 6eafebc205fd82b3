import { html } from '../../../http/page.js';

// prettier-ignore
export const STYLE = html`<style>
  section { padding: 16px 12px }
  h2 { color: #fc0; font-size: 13px; letter-spacing: 1px; text-transform: uppercase; margin-top: 8px }
  table { width: 100%; border-collapse: collapse; font-size: 14px; font-variant-numeric: tabular-nums }
  th, td { padding: 8px 4px; text-align: center; border-top: 1px solid #ffffff12; white-space: nowrap }
  thead th { color: #a0aab5; font-size: 12px; border: 0 }
  th.name { width: 100%; text-align: start; white-space: normal }
  th small { display: block; color: #a0aab5; font-size: 12px; font-weight: 400 }
  td:last-child, .won { color: #fc0; font-weight: 700 }
  abbr { text-decoration: none }
  .fixture { padding: 10px 12px; border-radius: 12px; background: #ffffff0d }
  .fixture p { font-size: 13px }
  .side { display: flex; justify-content: space-between; gap: 12px }
  .side b { flex: none }
  .bracket { display: flex; overflow-x: auto; font-size: 12px }
  .round { flex: 1 0 110px; min-width: 0; display: grid; grid-auto-rows: 1fr }
  .place { min-width: 0; display: flex; align-items: center }
  .place .fixture { flex: 1; min-width: 0; margin: 4px 0; padding: 6px }
  .place .won { font-weight: 400 }
  .round:first-child { flex-basis: 102px }
  .place .side { gap: 4px }
  .place .side + .side { margin-top: 3px; padding-top: 3px; border-top: 1px solid #ffffff26 }
  .place bdi { max-height: 2.9em; overflow: hidden; overflow-wrap: normal; text-overflow: ellipsis }
  .fork { width: 4px; height: 50%; border: 1px solid #8794a6; border-left: 0 }
  .stem { width: 4px; border-top: 1px solid #8794a6 }
  @media (max-width: 359px) { table { font-size: 12px } }
</style>`;
