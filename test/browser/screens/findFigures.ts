import {TEXT} from './selectors';

const LONE_AMOUNT = /^[+−]?\u2060?([€$₿]|[A-Z]{3}\s)[\d,.]+$/;
const OTHER_CURRENCY_AMOUNT = /([€$]|\b[A-Z]{3}\u00a0)\d/;
const DURATION_PATTERN = /\d (days?|hours|min)/;

const listTexts = page =>
  page.evaluate(
    selector =>
      [...document.querySelectorAll(selector)].map(element => ({
        text: element.textContent,
        label: element.ariaLabel ?? '',
        isInChart: element instanceof SVGElement,
        isInToast: element.closest('[role="status"]') !== null,
        isRate: element.dataset.testid === 'rate',
        rowText: (element.closest('button') ?? element.parentElement)
          .textContent,
        // These two cards show the worth in days outside the amount's parent element.
        adjacentText: (
          element.closest(
            '[data-testid="receipt-total"], [data-testid="runway-equation"]',
          ) ?? element.parentElement
        ).textContent,
      })),
    TEXT,
  );

/**
 * The figures that may stay in another currency. Inputs and exchange rates
 * ("1 BTC = 57,500 EUR") do too, and are not formatted as amounts.
 */
const CONVERSION_EXCEPTIONS = {
  isInputHint: ({text}) => text.startsWith('Reads as '),
  isInputPrompt: ({text}) => text.startsWith('How much was '),
  // A toast is worded once, in the lens that was active at the save.
  isToast: ({isInToast}) => isInToast,
  isShelfPriceInBrackets: ({text}) =>
    /^[^€$]*₿[\d.]+ per \w+ \([^)]+\)[^€$]*$/.test(text),
  isShelfPriceBeneath: ({text, rowText}) =>
    /^\S+ per \w+$/.test(text) && rowText.includes('₿'),
};

/** The amounts that have no worth in days. */
const WORTH_EXCEPTIONS = {
  isPerDayOrUnit: ({isRate}) => isRate,
  isRunningBalance: ({label}) => label.startsWith('Balance after'),
  isAxisLabel: ({isInChart}) => isInChart,
  isZero: ({text}) => !/[1-9]/.test(text),
};

const isException = (exceptions, figure) =>
  Object.values(exceptions).some(isMatch => isMatch(figure));

/** Expects the BTC lens. */
export const findUnconvertedFigures = async page =>
  (await listTexts(page))
    .filter(({text}) => OTHER_CURRENCY_AMOUNT.test(text))
    .filter(figure => !isException(CONVERSION_EXCEPTIONS, figure))
    .map(({text}) => text);

/** Expects the Days lens. An amount inside a sentence is not checked. */
export const findAmountsWithoutWorth = async page =>
  (await listTexts(page))
    .filter(
      ({text, adjacentText}) =>
        LONE_AMOUNT.test(text) && !DURATION_PATTERN.test(adjacentText),
    )
    .filter(figure => !isException(WORTH_EXCEPTIONS, figure))
    .map(({text}) => text);
