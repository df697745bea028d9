import { SLICE_INK } from '../../pages/artwork';

export const SHARE_STYLES = `
main { display: flex; flex-direction: column; justify-content: center; }
.brand { display: flex; align-items: center; justify-content: center; gap: 2px; margin: 0 0 16px;
  color: var(--accent); font: 600 1.375rem var(--display); }
.brand svg { width: 44px; }
.card { margin-bottom: 8px; padding: 20px 16px 16px; border: 2px solid var(--line); border-radius: 24px;
  background: var(--surface); box-shadow: 0 3px var(--line); }
.card .quiet { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; margin: 0; }
.card h1 { margin: 8px 0 16px; overflow: hidden; font-size: clamp(1.375rem, 7.2vw, 1.75rem); }
.card h1 + .quiet { margin: -8px 0 12px; }
.options { display: grid; gap: 12px; margin-bottom: 16px; }
.option { --solid: var(--aSolid); --on: var(--aOnSolid); --soft: var(--aSoft); --fill: var(--aFill); --edge: var(--aEdge);
  display: flex; flex-direction: column; justify-content: center; min-width: 0; min-height: 92px; overflow: hidden;
  border: 2px solid var(--edge); border-radius: 18px; box-shadow: 0 4px var(--edge); color: var(--ink);
  background: linear-gradient(to right, var(--fill) var(--share, 0%), var(--soft) 0);
  font: 600 1.375rem/1.2 var(--display); text-decoration: none; }
.option.B { --solid: var(--bSolid); --on: var(--bOnSolid); --soft: var(--bSoft); --fill: var(--bFill); --edge: var(--bEdge); }
a.option:active { translate: 0 3px; box-shadow: none; }
div.option { box-shadow: none; }
.option img { flex: auto; width: 100%; height: auto; max-height: 45vh; object-fit: contain; background: var(--soft); }
.option img + .label { padding-block: 10px; }
.label { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; padding: 16px 14px; }
.words { flex: 1 1 min-content; min-width: 0; overflow-wrap: break-word; }
.words.long { font-size: 1.0625rem; }
.share { margin-inline-start: auto; white-space: nowrap; }
.mark { display: grid; flex: none; place-items: center; width: 32px; height: 32px; border-radius: 50%;
  background: var(--solid); color: var(--on); font-size: 18px; }
.B .mark { border-radius: 8px; }
.or { z-index: 1; display: grid; place-items: center; place-self: center; width: 44px; height: 44px; margin: -26px;
  color: ${SLICE_INK}; font: 600 17px var(--display); pointer-events: none; }
.or > * { grid-area: 1 / 1; }
.or svg { width: 100%; }
.stack .option img { max-height: max(28vh, 180px); }
.photos { grid-template-columns: 1fr 0 1fr; gap: 0 5px; }
.photos .option { display: grid; grid-row: 1 / 3; grid-template: subgrid / 100%; }
.photos .or { grid-area: 1 / 2; }
.photos img { align-self: center; }
.photos .words { order: 1; flex-basis: 100%; }
.photos .label { align-content: start; gap: 4px 8px; padding: 10px; font-size: 1.0625rem; }
.result { margin: 0 0 16px; font: 600 1.25rem/1.2 var(--display); text-align: center; }
.decision { margin: 0 0 12px; color: var(--accent); font-weight: 600; overflow-wrap: break-word; }
.welcome { margin-bottom: 12px; text-align: center; }
.welcome svg { width: 168px; margin: 0 auto 16px; }
.welcome h1 { font-size: clamp(1.25rem, 6.6vw, 1.75rem); }
.welcome p, .smallprint { text-wrap: balance; }
.welcome p { color: var(--muted); }
.stores { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; margin: 12px 0 0; }
.stores a { padding: 12px 8px; }
.smallprint { margin: 12px 0 0; text-align: center; }
`;
