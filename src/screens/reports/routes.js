import {ReportsScreen} from './ReportsScreen';

export const reportsRoutes = {stackScreens: {Reports: ReportsScreen}};
