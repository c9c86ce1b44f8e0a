import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { en } from './words';

const rawValues = [
  new RegExp(
    `^(${Object.keys(en).join('|')})\\.(?!(csv|xlsx|xml|pdf|zip)$)[a-z][\\w.]*$`,
  ),
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
  /^[a-z]+(_[a-z]+)+$/,
  /^(undefined|null|NaN|\[object)$/,
  /{{/,
];

/** Runs in the page: its words, spoken ones too, and what is cut off by the window's sides. */
function readPage() {
  const words = [];
  const outside = [];
  for (const element of document.body.querySelectorAll('*')) {
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    const text = [...element.childNodes]
      .filter(node => node instanceof Text)
      .map(node => node.data)
      .concat(
        element.ariaLabel ?? [],
        element.getAttribute('placeholder') ?? [],
      )
      .join(' ')
      .trim();
    if (!text) continue;
    words.push(...text.split(/[\s,;()«»“”]+|[.:](?!\S)/));

    const { left, right } = element.getBoundingClientRect();
    if (left >= -1 && right <= innerWidth + 1) continue;
    let holder = element;
    while (holder && !/auto|scroll/.test(getComputedStyle(holder).overflowX)) {
      holder = holder.parentElement;
    }
    if (!holder) outside.push(text);
  }
  if (document.documentElement.scrollWidth > innerWidth)
    outside.push('the page');
  return { words, outside };
}

/** Runs in the page. A spinner below a long list waits for a scroll, so it does not count. */
async function showsSpinner() {
  await new Promise(resume => requestIdleCallback(resume, { timeout: 500 }));
  const spinners = document.querySelectorAll(
    '[role=progressbar]:not([aria-valuenow])',
  );
  return [...spinners].some(
    spinner =>
      spinner.checkVisibility({ visibilityProperty: true }) &&
      spinner.getBoundingClientRect().top < innerHeight,
  );
}

/** What is wrong with the page as it stands. */
export async function flawsOf(page) {
  // Loading axe into the page again would cost more than running it.
  const axeSource = (await page.evaluate('!!window.axe')) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    // The default opens a second page for each run, to join the results of frames.
    .setLegacyMode()
    .analyze();
  const { words, outside } = await page.evaluate(readPage);
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      ),
    ...outside.map(text => `Past the window's side: ${text}`),
    ...words
      .filter(word => rawValues.some(pattern => pattern.test(word)))
      .map(word => `Raw value: ${word}`),
  ];
}

/** Watches a page from now on. Each call of the result checks what it then shows. */
export function inspectorOf(page) {
  const complaints = [];
  page.on('console', message => {
    const isOurs = !message.text().includes('blocked by Playwright');
    if (isOurs && ['error', 'warning'].includes(message.type())) {
      complaints.push(message.text());
    }
  });

  const awaited = new Set();
  page.on('request', request => {
    if (/fetch|xhr|script/.test(request.resourceType())) awaited.add(request);
  });
  page.on('response', response => awaited.delete(response.request()));
  page.on('requestfailed', request => awaited.delete(request));
  page.on('domcontentloaded', () => awaited.clear());
  const isLoading = async () =>
    (await page.evaluate(showsSpinner)) || awaited.size > 0;

  return async function inspect(subject) {
    await expect
      .poll(isLoading, { message: subject, intervals: [50] })
      .toBe(false);
    // A colour that is still fading in fails the first look.
    await expect
      .configure({ soft: true })
      .poll(() => flawsOf(page), subject)
      .toEqual([]);
    expect.soft(complaints.splice(0), subject).toEqual([]);
  };
}
