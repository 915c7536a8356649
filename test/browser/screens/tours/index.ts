import {EMPTY_TOURS, FAILURE_TOUR} from './emptyTours';
import {HABIT_TOUR, SETTINGS_TOUR} from './menuTours';
import {ARCHIVE_TOUR, MONEY_TOURS} from './moneyTours';
import {RECEIPT_TOURS, SCAN_TOURS} from './receiptTours';

/**
 * A tour starts on a main tab, and maps each screen's name to the actions that
 * reach it from the screen before. The tours of a group share one loaded sample.
 * A name that ends in `-sheet` also waits for its sheet to open.
 */
export const TOUR_GROUPS = {
  empty: {sampleId: 'empty', tours: [...EMPTY_TOURS, HABIT_TOUR, FAILURE_TOUR]},
  money: {sampleId: 'life', tours: [...MONEY_TOURS, ARCHIVE_TOUR]},
  receipts: {
    sampleId: 'life',
    tours: [...RECEIPT_TOURS, HABIT_TOUR, SETTINGS_TOUR],
  },
  scanning: {sampleId: 'with-cash', tours: SCAN_TOURS},
  longText: {sampleId: 'long-text', tours: [...MONEY_TOURS, ...RECEIPT_TOURS]},
};
