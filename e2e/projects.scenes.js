import {defineScenes} from './support/defineScenes';

defineScenes('first launch', async ({phone, t, captureScene}) => {
  await phone.launchApp();
  await captureScene('home-empty');
  await phone.pressButton(t('home.add'));
  await captureScene('home-add-menu');
  await phone.pressButton(t('common.close'));
  await phone.openTab(t('common.tabs.Projects'));
  await captureScene('projects-empty');
  await phone.pressButton(t('clients.heading'));
  await captureScene('clients-empty');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('projects.add'));
  await phone.fillField(t('projects.amount'), '12万');
  await phone.pressButton(t('projects.save'));
  await captureScene('project-form-errors');
  await phone.pressButton(new RegExp(t('clients.add')));
  await captureScene('project-form-new-client');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.close'));
  await captureScene('project-form-discard');
});

defineScenes(
  'home and projects',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await captureScene('home');
    await phone.pressButton(new RegExp(t('home.receivables.invoiced')));
    await captureScene('receivables');
    await phone.openTab(t('common.tabs.Projects'));
    await captureScene('projects');
    await phone.pressButton(t('common.search'));
    await phone.fillField(t('projects.searchPlaceholder'), 'zzz');
    await captureScene('projects-no-results');
    await phone.pressButton(t('common.closeSearch'));
    await phone.pressButton(new RegExp(vocabulary.activeTitles[0]));
    await captureScene('project-detail');
    await phone.updateFake('databases', {isWriteFailing: true});
    await phone.pressButton(t('projects.advanceTo.invoiced'));
    await captureScene('project-detail-write-error');
  },
);

defineScenes(
  'project actions',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await phone.pressButton(new RegExp(vocabulary.activeTitles[0]));
    await phone.pressButton(new RegExp(vocabulary.taskTitles[2]));
    await captureScene('task-sheet');
    await phone.pressButton(t('common.close'));
    await phone.getText(t('common.estimateNotice')).scrollIntoViewIfNeeded();
    await captureScene('project-detail-end');
    await phone.pressButton(t('common.more'));
    await captureScene('project-menu');
    await phone.pressButton(t('projects.delete'));
    await captureScene('project-delete');
    await phone.pressButton(t('common.cancel'));
    await phone.pressButton(t('common.edit'));
    await phone.pressControl('switch', t('projects.withholding'));
    await phone.pressButton(new RegExp(t('projects.dateLabels.payment')));
    await phone.pressButton(t('common.clear'));
    await captureScene('project-form');
  },
);

defineScenes(
  'clients',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset});
    await phone.openTab(t('common.tabs.Projects'));
    await phone.pressControl(
      'radio',
      new RegExp(t('projects.statuses.completed')),
    );
    await captureScene('projects-completed');
    await phone.pressButton(t('clients.heading'));
    await captureScene('clients');
    await phone.pressButton(new RegExp(vocabulary.clientNames[0]));
    await captureScene('client-detail');
    await phone.pressButton(t('clients.delete'));
    await captureScene('client-delete-blocked');
    await phone.pressButton(t('common.ok'));
    await phone.pressButton(t('common.edit'));
    await captureScene('client-form');
    await phone.pressButton(new RegExp(`^${t('clients.terms.closingDay')},`));
    await captureScene('client-closing-day');
  },
);
