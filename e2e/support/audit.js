// What every screen owes everyone: axe's rules, targets for a thumb, and nothing cut off sideways.
/* global axe */
import axeCore from 'axe-core';

const TARGET = 44;

async function axeFaults(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(() => {
    // Nothing behind a sheet can be reached while it is open.
    const inFront = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    return axe.run(inFront, { resultTypes: ['violations'] });
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
  );
}

/** Runs in the page. */
function layoutFaults(target) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controls = ['a[href], button, input, textarea', ...roles.map((role) => `[role=${role}]`)];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 60);
  const inStrip = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || inStrip(element.parentElement));
  const hasWords = (element) =>
    [...element.childNodes].some((node) => node.nodeName === '#text' && node.data.trim());

  const faults = [];
  for (const element of shown(controls.join())) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < target && !element.closest('[aria-hidden=true]')) {
      faults.push(`target: "${nameOf(element)}" is ${width} by ${height}`);
    }
  }
  for (const element of shown('body *')) {
    if (!hasWords(element) && !element.matches(controls.join())) continue;
    const { left, right } = element.getBoundingClientRect();
    // What lies in a strip that scrolls sideways, or in a line that ends in "…", is meant to.
    const shortened = getComputedStyle(element.parentElement).textOverflow === 'ellipsis';
    if ((left < -1 || right > innerWidth + 1) && !inStrip(element) && !shortened) {
      faults.push(`overflow: "${nameOf(element)}" runs from ${left} to ${right}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('overflow: the page scrolls');
  return faults;
}

/** Every fault of the page as it stands, one line each. */
export const audit = async (page) => [
  ...(await axeFaults(page)),
  ...(await page.evaluate(layoutFaults, TARGET)),
];
