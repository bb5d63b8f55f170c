import {MAX_YEN} from '~domain/money';
import {isActiveProject} from '~domain/projectStatus';
import {buildSampleDataset} from './sampleDataset';
import {buildIssuedInvoices} from './workHistory';

const FILLER_TEXT = '・全国展開にともなう企画制作および運用保守一式';
// The largest amount whose invoice total, at 10% tax, is within MAX_YEN.
const MAX_INVOICED_YEN = 909090909;

function padText(text, length) {
  return text.padEnd(length, FILLER_TEXT);
}

function maximizeProject(project) {
  const maxAmount = project.invoicedAt ? MAX_INVOICED_YEN : MAX_YEN;
  return {
    ...project,
    title: padText(project.title, 80),
    amountExTax: isActiveProject(project) ? maxAmount : project.amountExTax,
  };
}

/** Returns the sample dataset with the longest names, the largest amounts and a loss. Each text starts as in the sample. */
export function buildExtremeDataset(today, language) {
  const sample = buildSampleDataset(today, language);
  const [profile] = sample.profile;
  const clients = sample.client.map(client => ({
    ...client,
    name: padText(client.name, 60),
  }));
  const projects = sample.project.map(maximizeProject);
  return {
    profile: [{...profile, businessName: padText(profile.businessName, 60)}],
    client: clients,
    project: projects,
    task: sample.task.map(task => ({...task, title: padText(task.title, 100)})),
    document: buildIssuedInvoices({projects, clients, profile, language}),
    expense: sample.expense.map(expense => ({
      ...expense,
      amount: MAX_YEN,
      memo: padText(expense.memo, 1000),
    })),
  };
}
