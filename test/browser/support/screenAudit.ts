/* global document, getComputedStyle, innerWidth, innerHeight */

// These functions run in the page, so each one is self-contained.

/** Describes each small target, clipped text and control outside the safe area. `userTexts` may be truncated. */
export function listLayoutFaults({insets, userTexts, allowsPanelScrolling}) {
  const MIN_TARGET_PT = 43.5;
  const TOLERANCE_PT = 1;
  const faults = [];
  const describe = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  // The timeline resolves touches against the film, not its views, and cuts labels to their clips.
  const listVisible = selector =>
    [
      ...document.querySelectorAll(
        `#app :is(${selector}):not([data-testid=timeline] *)`,
      ),
    ].filter(element => element.checkVisibility());

  /** Whether the element leaves the safe area, or a box that hides its overflow, with no scroller to reveal it. */
  function isCutOff(element, overflowProperty, start, end, screenLength) {
    const box = element.getBoundingClientRect();
    const exceeds = (min, max) =>
      box[start] < min - TOLERANCE_PT || box[end] > max + TOLERANCE_PT;
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const overflow = getComputedStyle(parent)[overflowProperty];
      const parentBox = parent.getBoundingClientRect();
      if (overflow !== 'visible' && exceeds(parentBox[start], parentBox[end])) {
        return overflow !== 'auto';
      }
    }
    return exceeds(insets[start], screenLength - insets[end]);
  }

  const controls = listVisible(
    'button, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], :read-write',
  ).filter(control => !control.dataset.testid?.endsWith('backdrop'));
  const texts = listVisible('div[dir=auto]');

  for (const control of controls) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_PT) {
      faults.push(`small target: ${describe(control)}`);
    }
  }
  for (const element of [...controls, ...texts]) {
    if (
      isCutOff(element, 'overflowX', 'left', 'right', innerWidth) ||
      isCutOff(element, 'overflowY', 'top', 'bottom', innerHeight)
    ) {
      faults.push(`cut off: ${describe(element)}`);
    }
  }
  for (const text of texts) {
    const isUserText = userTexts.some(userText =>
      text.textContent.includes(userText),
    );
    if (!isUserText && text.scrollWidth > text.clientWidth + TOLERANCE_PT) {
      faults.push(`truncated: ${describe(text)}`);
    }
  }
  if (!allowsPanelScrolling) {
    for (const box of listVisible(
      '[data-testid=panel] div:not([data-testid=preview-grid] *)',
    )) {
      const excessPt = box.scrollHeight - box.clientHeight;
      if (
        excessPt > TOLERANCE_PT &&
        getComputedStyle(box).overflowY === 'auto'
      ) {
        faults.push(`panel scrolls by ${excessPt} pt`);
      }
    }
  }
  return [...new Set(faults)];
}

/** Needs axe-core in the page. Its serious rules include a text contrast of 4.5:1 and a name for each control. */
export async function listAxeViolations() {
  // The rest of the screen has been checked before the sheet or panel opened.
  const view = [
    '[role=alertdialog]',
    '[role=dialog]',
    '[data-testid=import]',
    '[data-testid=panel]',
    '#app',
  ]
    .map(selector => document.querySelector(selector))
    .find(element => element?.checkVisibility());
  const {violations} = await window.axe.run(view, {
    preload: false,
    selectors: false,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
}

/** A resize is observed in one frame and rendered by the next. */
export async function waitForLayout() {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}
