const EXPECTED_POINTS = `
  SELECT rootId AS productId, receiptId AS originId, date, shopId,
    SUM(lineTotal) / 10000.0 / SUM(quantity *
      CASE receipt_items.unit WHEN 'pcs' THEN COALESCE(packSize, 1) ELSE 1 END) AS price
  FROM receipt_items
  JOIN products ON products.id = receipt_items.productId
  JOIN receipts ON receipts.id = receiptId
  WHERE quantity > 0 AND lineTotal > 0 GROUP BY rootId, receiptId
  UNION ALL
  SELECT rootId, manual_prices.id, date, shopId, pricePerUnit
  FROM manual_prices JOIN products ON products.id = manual_prices.productId`;

/** Each query returns the rows that violate one invariant. */
export const RECEIPT_INVARIANT_QUERIES = {
  'a receipt has at most one expense': `
    SELECT receiptId FROM active_transactions WHERE receiptId IS NOT NULL
    GROUP BY receiptId HAVING COUNT(*) > 1`,
  'a saved receipt has a shop and a total': `
    SELECT id FROM receipts WHERE status = 'saved' AND (shopId IS NULL OR total IS NULL)`,
  'a pending receipt has a code or a PDF to look up': `
    SELECT id FROM receipts WHERE status = 'pending' AND COALESCE(qrText, pdfPath) IS NULL`,
  'only a draft has no saved day': `
    SELECT id FROM receipts WHERE (status = 'draft') != (savedDay IS NULL)`,
  'only saved receipts have items': `
    SELECT receiptId FROM receipt_items EXCEPT SELECT id FROM receipts WHERE status = 'saved'`,
  'an unmerged product is its own root': `
    SELECT id FROM products WHERE (mergedIntoId IS NULL) != (rootId = id)`,
  'a merged product has the root, unit and currency of its target': `
    SELECT mergedIntoId, rootId, unit, currency FROM products WHERE mergedIntoId IS NOT NULL
    EXCEPT SELECT id, rootId, unit, currency FROM products`,
  'price points match the receipt items and manual prices': `
    SELECT productId, originId FROM (
      SELECT *, 0 AS isStored FROM (${EXPECTED_POINTS})
      UNION ALL
      SELECT productId, COALESCE(receiptId, sourceId), date, shopId, pricePerUnit, 1
      FROM price_points)
    GROUP BY productId, originId, date, shopId
    HAVING COUNT(*) != 2 OR SUM(isStored) != 1 OR MAX(price) / MIN(price) > 1.000001`,
  'a next purchase follows the last of at least three purchase days': `
    SELECT id FROM products WHERE nextPurchaseDay IS NOT (
      SELECT CASE WHEN COUNT(DISTINCT date) >= 3
        THEN date(MAX(date), COALESCE(intervalDays, 0) || ' days') END
      FROM price_points WHERE productId = products.id AND receiptId IS NOT NULL)`,
};
