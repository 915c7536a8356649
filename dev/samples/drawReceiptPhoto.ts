import {
  getInvoiceTotal,
  getLineTotal,
  SAMPLE_INVOICES,
} from '../backend/sampleInvoices';

const COLUMN_COUNT = 30;

const formatRow = (label: string, amount: number) =>
  label + amount.toFixed(2).padStart(COLUMN_COUNT - label.length);

/** Draws the groceries sample lying on a table, and returns it as a JPEG data URL. */
export const drawReceiptPhoto = (): string => {
  const invoice = SAMPLE_INVOICES.groceries;
  const rule = '-'.repeat(COLUMN_COUNT);
  const rows = [
    invoice.seller.name.toUpperCase(),
    invoice.seller.town,
    rule,
    ...invoice.lines.map(line => formatRow(line[0], getLineTotal(line))),
    rule,
    formatRow('UKUPNO EUR', getInvoiceTotal(invoice)),
  ];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 720,
    height: 960,
  });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#8a6f56';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(0.02);
  context.fillStyle = '#fbfaf5';
  context.fillRect(100, 50, 540, 840);
  context.fillStyle = '#333';
  context.font = '26px monospace';
  rows.forEach((row, index) => context.fillText(row, 135, 140 + index * 58));
  return canvas.toDataURL('image/jpeg');
};
