import {defineScenes} from './support/defineScenes';

async function addExpenses(phone, t, count) {
  for (let index = 1; index <= count; index += 1) {
    await phone.pressButton(t('expenses.add'));
    await phone.fillField(t('expenses.amount'), String(index * 640));
    await phone.pressButton(t('expenses.save'));
    await phone.page.clock.fastForward('00:10');
  }
}

defineScenes('expense list', async ({phone, t, dataset, captureScene}) => {
  await phone.launchApp({dataset, plan: 'pro'});
  await phone.openTab(t('common.tabs.Expenses'));
  await captureScene('expenses');
  await phone.pressButton(/2027/);
  await captureScene('expenses-months');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.search'));
  await phone.fillField(
    t('expenses.searchPlaceholder'),
    t('expenses.categories.software'),
  );
  await captureScene('expenses-search');
  await phone.fillField(t('expenses.searchPlaceholder'), 'zzz');
  await captureScene('expenses-no-results');
  await phone.pressButton(t('common.closeSearch'));
  await phone.pressControl('radio', t('expenses.categories.transport'));
  await phone.pressButton(t('common.arrows.next.month'));
  await captureScene('expenses-filter-empty');
  await phone.pressButton(t('expenses.clearFilter'));
  await captureScene('expenses-empty');
});

defineScenes(
  'expense form',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    const expenseName = new RegExp(vocabulary.expenseMemos.outsourcing);
    await phone.launchApp({dataset, plan: 'pro'});
    await phone.openTab(t('common.tabs.Expenses'));
    await phone.pressButton(t('expenses.newTitle'));
    await captureScene('expense-form-new');
    await phone.updateFake('imagePicker', {status: 'denied'});
    await phone.pressButton(t('expenses.receipt.sources.camera'));
    await captureScene('expense-form-denied');
    await phone.pressButton(t('common.close'));

    await phone.pressButton(expenseName);
    await phone.pressButton(new RegExp(`^${t('expenses.projectLabel')},`));
    await captureScene('expense-form-projects');
    await phone.pressButton(t('common.close'));
    await phone.updateFake('imagePicker', {status: 'picked'});
    await phone.pressButton(t('expenses.receipt.sources.camera'));
    await phone.pressButton(t('expenses.receipt.view'));
    await captureScene('receipt');
    await phone.pressButton(t('common.back'));
    await phone.getText(t('expenses.receipt.remove')).scrollIntoViewIfNeeded();
    await captureScene('expense-form-receipt');
    await phone.pressButton(t('expenses.save'));

    await phone.page
      .getByText('Delete the receipt files')
      .dispatchEvent('click');
    await phone.pressButton(expenseName);
    await phone.getText(t('expenses.receipt.titles.missing')).waitFor();
    await phone.getText(t('expenses.receipt.remove')).scrollIntoViewIfNeeded();
    await captureScene('expense-form-receipt-missing');
  },
);

defineScenes(
  'project expenses and the monthly limit',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset});
    await phone.pressButton(new RegExp(vocabulary.activeTitles[0]));
    await addExpenses(phone, t, 5);
    await phone.getText(t('expenses.project.profit')).scrollIntoViewIfNeeded();
    await captureScene('project-expenses');
    await phone.pressButton(t('expenses.project.seeAll', {totalCount: 6}));
    await captureScene('project-expenses-all');
    await phone.openTab(t('common.tabs.Expenses'));
    await captureScene('expenses-at-limit');
    await phone.pressButton(t('expenses.newTitle'));
    await phone.fillField(t('expenses.amount'), '3千');
    await phone.pressButton(t('expenses.save'));
    await captureScene('expense-form-at-limit');
  },
);
