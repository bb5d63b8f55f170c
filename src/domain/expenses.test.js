import {buildExpense, buildProject} from '~dev/datasets/recordBuilders';
import {
  calculateProjectProfit,
  groupExpensesByDay,
  sortExpenses,
} from './expenses';

test('sorts a later date first', () => {
  const earlier = buildExpense({date: '2026-12-31', createdAt: 2});
  const later = buildExpense({date: '2027-01-01', createdAt: 1});

  expect(sortExpenses([earlier, later])).toEqual([later, earlier]);
});

test('sorts the later entry first within a day', () => {
  const earlier = buildExpense({createdAt: 1});
  const later = buildExpense({createdAt: 2});

  expect(sortExpenses([earlier, later])).toEqual([later, earlier]);
});

test('groups by day without changing the order', () => {
  const expenses = ['2027-01-14', '2027-01-14', '2027-01-04'].map(date =>
    buildExpense({date}),
  );

  expect(groupExpensesByDay(expenses)).toEqual([
    {date: '2027-01-14', expenses: [expenses[0], expenses[1]]},
    {date: '2027-01-04', expenses: [expenses[2]]},
  ]);
});

test('a project’s profit ignores tax and withholding', () => {
  const project = buildProject({
    amountExTax: 100000,
    taxRate: 10,
    isWithholdingEnabled: true,
  });
  const expenses = [buildExpense({amount: 15000}), buildExpense({amount: 280})];

  expect(calculateProjectProfit(project, expenses)).toBe(84720);
});
