import {RemindersScreen} from './RemindersScreen';

export const remindersRoutes = {stackScreens: {Reminders: RemindersScreen}};
