import {COVERED_PAGE, TEXT} from './selectors';

const AXE_PATH = require.resolve('axe-core/axe.min.js');

/**
 * Lists axe-core's serious and critical findings. Covered pages are excluded:
 * a phone takes them out of the focus order, but the navigators' browser builds do not.
 */
export const findAxeViolations = async page => {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({path: AXE_PATH});
  }
  return page.evaluate(async exclude => {
    const {violations} = await window.axe.run(
      {exclude},
      {resultTypes: ['violations'], selectors: false},
    );
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
  }, COVERED_PAGE);
};

/** Lists the controls under 44 points wide or high. */
export const findSmallTargets = page =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'input, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]',
      ),
    ]
      .filter(target => !target.closest('[aria-hidden="true"]'))
      .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < 44)
      .map(target => target.ariaLabel ?? target.textContent),
  );

/** Lists the texts that reach past a side of their card or page, outside sideways scrollers. */
export const findOverflowingTexts = page =>
  page.evaluate(selector => {
    const isOverflowing = (box, ancestor) => {
      const {overflowX, backgroundColor} = getComputedStyle(ancestor);
      if (overflowX === 'auto') {
        return false;
      }
      if (backgroundColor === 'rgba(0, 0, 0, 0)' && ancestor.parentElement) {
        return isOverflowing(box, ancestor.parentElement);
      }
      const {left, right} = ancestor.getBoundingClientRect();
      return box.left < left - 1 || box.right > right + 1;
    };
    return [...document.querySelectorAll(selector)]
      .filter(text =>
        isOverflowing(text.getBoundingClientRect(), text.parentElement),
      )
      .map(text => text.textContent);
  }, TEXT);

/** Lists the words that a line break splits. */
export const findSplitWords = page =>
  page.evaluate(selector => {
    const isSplit = (node, match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
    };
    return [...document.querySelectorAll(selector)]
      .flatMap(text => [...text.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/(?<!\S)\p{L}+/gu)]
          .filter(match => isSplit(node, match))
          .map(([word]) => word),
      );
  }, TEXT);
