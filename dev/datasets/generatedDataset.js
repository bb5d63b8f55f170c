import range from 'lodash/range';
import {shiftDate} from '~domain/dates';
import {applyStatus} from '~domain/projectStatus';
import {EXPENSE_CATEGORIES} from '~domain/schemas/expense';
import {
  buildClient,
  buildExpense,
  buildProfile,
  buildTask,
} from './recordBuilders';
import {VOCABULARY} from './vocabulary';
import {buildCompletedProject, buildIssuedInvoices} from './workHistory';

/** `tenTimes` holds ten times the records of `fiveYears` in the same five years, so each month is ten times as full. */
export const DATASET_SIZES = {
  newUser: {
    dayCount: 30,
    client: 2,
    project: 3,
    task: 9,
    expense: 10,
    document: 1,
  },
  fiveYears: {
    dayCount: 1826,
    client: 50,
    project: 500,
    task: 2500,
    expense: 5000,
    document: 600,
  },
  tenTimes: {
    dayCount: 1826,
    client: 500,
    project: 5000,
    task: 25000,
    expense: 50000,
    document: 6000,
  },
};

const FUTURE_DAY_COUNT = 30;
const MONTH_END_TERMS = {
  closingDay: 31,
  monthOffset: 1,
  paymentDay: 31,
  businessDayConvention: 'preceding',
};

/** Returns a Lehmer generator of integers below `limit`, so that one `seed` always gives the same values. */
function createRandomInteger(seed) {
  const modulus = 2147483647;
  let state = (seed % (modulus - 1)) + 1;
  return limit => {
    state = (state * 48271) % modulus;
    return state % limit;
  };
}

function getStatusAt(project, today) {
  if (project.deliveryDate > today) {
    return 'in_progress';
  }
  if (project.invoiceDate > today) {
    return 'delivered';
  }
  return project.paymentDueDate > shiftDate(today, -7)
    ? 'invoiced'
    : 'completed';
}

function buildQuote(invoice) {
  return {
    ...invoice,
    id: `quote-${invoice.id}`,
    type: 'quote',
    status: 'sent',
    number: invoice.number.replace('I', 'Q'),
  };
}

/** Returns seeded random work that ends at `today`. `size` is a value of DATASET_SIZES. */
export function buildGeneratedDataset({
  size,
  today,
  seed = 1,
  language = 'ja',
}) {
  const vocabulary = VOCABULARY[language];
  const getRandomInteger = createRandomInteger(seed);
  const pickRandom = values => values[getRandomInteger(values.length)];
  const getSpreadDate = (index, count, dayCount) =>
    shiftDate(today, Math.floor((index / count) * dayCount) - size.dayCount);

  const profile = buildProfile(vocabulary.profile);
  const clients = range(size.client).map(index =>
    buildClient({
      name: `${pickRandom(vocabulary.clientNames)} ${index + 1}`,
      contactName: pickRandom(vocabulary.contactNames),
      address: pickRandom(vocabulary.addresses),
      closingTerms: pickRandom([null, MONTH_END_TERMS]),
      isWithholdingEnabled: getRandomInteger(3) === 0,
    }),
  );
  const projects = range(size.project).map(index => {
    const project = buildCompletedProject({
      client: pickRandom(clients),
      title: `${pickRandom(vocabulary.pastTitles.flat())} ${index + 1}`,
      amountExTax: 10000 + getRandomInteger(150) * 1000,
      deliveryDate: getSpreadDate(
        index,
        size.project,
        size.dayCount + FUTURE_DAY_COUNT,
      ),
    });
    return applyStatus(project, getStatusAt(project, today), today);
  });
  const tasks = range(size.task).map(index => {
    const project = projects[Math.floor((index / size.task) * size.project)];
    const dueDate = shiftDate(project.deliveryDate, -getRandomInteger(14));
    return buildTask({
      projectId: project.id,
      title: pickRandom(vocabulary.taskTitles),
      dueDate,
      done: dueDate < today,
      sortOrder: index,
    });
  });
  const expenses = range(size.expense).map(index => {
    const category = pickRandom(EXPENSE_CATEGORIES);
    const project = projects[Math.floor((index / size.expense) * size.project)];
    return buildExpense({
      date: getSpreadDate(index + 1, size.expense, size.dayCount),
      amount: 200 + getRandomInteger(600) * 10,
      category,
      memo: vocabulary.expenseMemos[category],
      projectId: getRandomInteger(3) === 0 ? project.id : null,
    });
  });
  const invoices = buildIssuedInvoices({
    projects,
    clients,
    profile,
    language,
  }).slice(0, size.document);
  const quotes = invoices
    .slice(0, size.document - invoices.length)
    .map(buildQuote);

  return {
    profile: [profile],
    client: clients,
    project: projects,
    task: tasks,
    document: [...quotes, ...invoices],
    expense: expenses,
  };
}
