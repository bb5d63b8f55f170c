import {defineScenes} from './support/defineScenes';

function scrollToHeading(phone, name) {
  return phone
    .getControl('heading', name)
    .evaluate(heading => heading.parentElement.parentElement.scrollIntoView());
}

defineScenes('locked reports', async ({phone, t, captureScene}) => {
  await phone.launchApp();
  await phone.pressButton(t('home.reports'));
  await captureScene('reports-locked');
});

defineScenes('empty reports', async ({phone, t, captureScene}) => {
  await phone.launchApp({plan: 'pro'});
  await phone.pressButton(t('home.reports'));
  await captureScene('reports-empty');
  await phone.pressButton(t('reports.csv.title'));
  await captureScene('reports-csv-empty');
});

defineScenes('year report', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.pressButton(t('home.reports'));
  await phone.pressButton(t('common.arrows.previous.year'));
  await captureScene('reports-last-year');
  await phone.pressButton(t('reports.showList'));
  await captureScene('reports-month-list');
  await phone.pressButton(t('reports.showChart'));
  await phone.pressButton(t('common.arrows.next.year'));
  await captureScene('reports');
  await scrollToHeading(phone, t('reports.byClient'));
  await captureScene('reports-clients');
  await scrollToHeading(phone, t('reports.byCategory'));
  await captureScene('reports-categories');
  await scrollToHeading(phone, t('reports.taxReturn.title'));
  await captureScene('reports-tax-return');
});

defineScenes('CSV export', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.pressButton(t('home.reports'));
  await phone.pressButton(t('reports.csv.title'));
  await phone.pressControl('radio', t('reports.csv.units.month'));
  await captureScene('reports-csv');
  await phone.pressControl('radio', t('reports.csv.tables.documents'));
  await phone.updateFake('fileSystem', {isDiskFull: true});
  await phone.pressButton(t('reports.csv.export'));
  await captureScene('reports-csv-failed');
});
