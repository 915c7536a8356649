/** React Navigation's wrapper around a page that another one, or the drawer, covers. */
export const COVERED_PAGE =
  '[aria-hidden="true"]:has([data-testid="page-body"])';

/** Every outermost `Text` and chart label outside the covered pages. */
export const TEXT = `:is([dir="auto"], svg text):not(input, textarea, ${COVERED_PAGE} *)`;
