import {CloudScreen} from './CloudScreen';

export const cloudRoutes = {stackScreens: {Cloud: CloudScreen}};
