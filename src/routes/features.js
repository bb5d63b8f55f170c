/**
 * Each feature lists its routes:
 * - `tab`: `{name, icon, component, badge?}`, the root screen of a bottom tab.
 * - `stackScreens`: components by route name. Every tab's stack has them, so Back stays in the tab.
 * - `fullScreens`: components by route name. They cover the tab bar.
 */
import {calendarRoutes} from '~screens/calendar/routes';
import {clientsRoutes} from '~screens/clients/routes';
import {cloudRoutes} from '~screens/cloud/routes';
import {documentsRoutes} from '~screens/documents/routes';
import {expensesRoutes} from '~screens/expenses/routes';
import {homeRoutes} from '~screens/home/routes';
import {projectsRoutes} from '~screens/projects/routes';
import {recoveryRoutes} from '~screens/recovery/routes';
import {remindersRoutes} from '~screens/reminders/routes';
import {reportsRoutes} from '~screens/reports/routes';
import {settingsRoutes} from '~screens/settings/routes';
import {subscriptionRoutes} from '~screens/subscription/routes';

const FEATURES = [
  homeRoutes,
  projectsRoutes,
  calendarRoutes,
  expensesRoutes,
  settingsRoutes,
  clientsRoutes,
  documentsRoutes,
  reportsRoutes,
  recoveryRoutes,
  remindersRoutes,
  cloudRoutes,
  subscriptionRoutes,
];

export const TABS = FEATURES.flatMap(feature => feature.tab ?? []);
export const STACK_SCREENS = FEATURES.flatMap(feature =>
  Object.entries(feature.stackScreens ?? {}),
);
export const FULL_SCREENS = FEATURES.flatMap(feature =>
  Object.entries(feature.fullScreens ?? {}),
);
