import range from 'lodash/range';
import {getDateInMonth, getMonth, shiftDate, shiftMonth} from '~domain/dates';
import {suggestPaymentDate} from '~domain/paymentTerms';
import {
  buildClient,
  buildExpense,
  buildProfile,
  buildProject,
  buildTask,
} from './recordBuilders';
import {VOCABULARY} from './vocabulary';
import {buildCompletedProject, buildIssuedInvoices} from './workHistory';

const CLIENT_TERMS = [
  {
    email: 'tanaka@aoba.example',
    closingTerms: {
      closingDay: 31,
      monthOffset: 1,
      paymentDay: 31,
      businessDayConvention: 'preceding',
    },
  },
  {email: 'sato@kumo.example', isWithholdingEnabled: true},
  {email: 'suzuki@minato.example'},
  {paymentTermDays: 14},
];
const PAST_CLIENT_INDEXES = [0, 1, 2, 0, 1, 3, 1];
const TYPICAL_AMOUNTS = [130000, 60000, 90000, 30000];
const MONTHLY_EXPENSES = [
  {category: 'communication', day: 4, amount: 5000, variation: 0},
  {category: 'software', day: 4, amount: 7780, variation: 0},
  {
    category: 'outsourcing',
    day: 8,
    amount: 15000,
    variation: 9000,
    projectIndex: 0,
  },
  {category: 'supplies', day: 14, amount: 3420, variation: 1130},
  {
    category: 'transport',
    day: 14,
    amount: 1280,
    variation: 460,
    projectIndex: 2,
  },
  {category: 'other', day: 23, amount: 3300, variation: 1100},
];

function buildClients(vocabulary) {
  return CLIENT_TERMS.map((terms, index) =>
    buildClient({
      name: vocabulary.clientNames[index],
      contactName: vocabulary.contactNames[index],
      address: vocabulary.addresses[index],
      ...terms,
    }),
  );
}

function buildActiveProjects(vocabulary, clients, today) {
  const getDate = dayOffset => shiftDate(today, dayOffset);
  const projectFields = [
    {
      status: 'delivered',
      amountExTax: 180000,
      deliveryDate: getDate(-3),
      deliveredAt: getDate(-3),
      invoiceDate: today,
      paymentDueDate: suggestPaymentDate(
        {deliveryDate: getDate(-3)},
        clients[0],
      ),
      notes: vocabulary.projectNotes,
    },
    {
      status: 'invoiced',
      amountExTax: 105000,
      isWithholdingEnabled: true,
      deliveryDate: getDate(-9),
      deliveredAt: getDate(-9),
      invoiceDate: getDate(-9),
      invoicedAt: getDate(-9),
      paymentDueDate: getDate(14),
    },
    {
      status: 'in_progress',
      amountExTax: 120000,
      deliveryDate: getDate(7),
      invoiceDate: getDate(10),
      paymentDueDate: getDate(40),
    },
    {
      status: 'invoiced',
      amountExTax: 50000,
      deliveryDate: getDate(-21),
      deliveredAt: getDate(-21),
      invoiceDate: getDate(-19),
      invoicedAt: getDate(-19),
      paymentDueDate: getDate(-5),
    },
  ];
  return projectFields.map((fields, index) =>
    buildProject({
      clientId: clients[index].id,
      title: vocabulary.activeTitles[index],
      ...fields,
    }),
  );
}

function buildPastProjects(vocabulary, clients, today) {
  return range(27).map(index => {
    const clientIndex = PAST_CLIENT_INDEXES[index % PAST_CLIENT_INDEXES.length];
    const titles = vocabulary.pastTitles[clientIndex];
    return buildCompletedProject({
      client: clients[clientIndex],
      title: titles[Math.floor(index / 2) % titles.length],
      amountExTax: TYPICAL_AMOUNTS[clientIndex] + ((index * 3) % 5) * 15000,
      deliveryDate: shiftDate(today, -376 + index * 13),
    });
  });
}

function buildTasks({taskTitles}, [siteProject, , catalogueProject], today) {
  return [
    {projectId: siteProject.id, title: taskTitles[0], done: true},
    {projectId: siteProject.id, title: taskTitles[1], done: true},
    {
      projectId: siteProject.id,
      title: taskTitles[2],
      dueDate: shiftDate(today, 17),
    },
    {projectId: catalogueProject.id, title: taskTitles[5], done: true},
    {
      projectId: catalogueProject.id,
      title: taskTitles[3],
      dueDate: shiftDate(today, 3),
    },
    {
      projectId: catalogueProject.id,
      title: taskTitles[4],
      dueDate: shiftDate(today, 7),
    },
  ].map((fields, sortOrder) => buildTask({...fields, sortOrder}));
}

function buildExpenses(vocabulary, activeProjects, today) {
  const expenses = range(12, -1).flatMap(monthsAgo =>
    MONTHLY_EXPENSES.map(({category, day, amount, variation, projectIndex}) =>
      buildExpense({
        date: getDateInMonth(shiftMonth(getMonth(today), -monthsAgo), day),
        amount: amount + variation * ((monthsAgo * 3) % 5),
        category,
        memo: vocabulary.expenseMemos[category],
        projectId:
          monthsAgo === 0 ? activeProjects[projectIndex]?.id ?? null : null,
      }),
    ),
  );
  return expenses.filter(expense => expense.date <= today);
}

/** Returns a designer's year of work that ends at `today`. */
export function buildSampleDataset(today, language) {
  const vocabulary = VOCABULARY[language];
  const profile = buildProfile(vocabulary.profile);
  const clients = buildClients(vocabulary);
  const activeProjects = buildActiveProjects(vocabulary, clients, today);
  const projects = [
    ...buildPastProjects(vocabulary, clients, today),
    ...activeProjects,
  ];
  return {
    profile: [profile],
    client: clients,
    project: projects,
    task: buildTasks(vocabulary, activeProjects, today),
    document: buildIssuedInvoices({projects, clients, profile, language}),
    expense: buildExpenses(vocabulary, activeProjects, today),
  };
}
