export const CATEGORY_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    icon TEXT NOT NULL,
    sortIndex INTEGER NOT NULL
  )`,
  // Starter categories have fixed ids, so keyword suggestions survive a rename.
  `INSERT INTO categories (id, name, type, icon, sortIndex) VALUES
    ('groceries', 'Groceries', 'expense', 'basket', 0),
    ('housing', 'Housing', 'expense', 'house', 1),
    ('bills', 'Bills', 'expense', 'bolt', 2),
    ('eatingOut', 'Eating out', 'expense', 'utensils', 3),
    ('car', 'Car', 'expense', 'car', 4),
    ('transport', 'Transport', 'expense', 'bus', 5),
    ('health', 'Health', 'expense', 'heartPulse', 6),
    ('household', 'Household', 'expense', 'soap', 7),
    ('shopping', 'Shopping', 'expense', 'bag', 8),
    ('fun', 'Fun', 'expense', 'ticket', 9),
    ('travel', 'Travel', 'expense', 'plane', 10),
    ('gifts', 'Gifts', 'expense', 'gift', 11),
    ('education', 'Education', 'expense', 'graduationCap', 12),
    ('taxes', 'Taxes', 'expense', 'landmark', 13),
    ('debtPayments', 'Debt payments', 'expense', 'creditCard', 14),
    ('salary', 'Salary', 'income', 'briefcase', 15),
    ('freelance', 'Freelance', 'income', 'laptop', 16),
    ('investments', 'Investments', 'income', 'chartLine', 17),
    ('rental', 'Rental', 'income', 'key', 18),
    ('benefits', 'Benefits', 'income', 'handHoldingHeart', 19),
    ('giftsReceived', 'Gifts', 'income', 'gift', 20),
    ('sales', 'Sales', 'income', 'tag', 21)`,
];
