import {DocumentScreen} from './DocumentScreen';

export const documentsRoutes = {fullScreens: {Document: DocumentScreen}};
