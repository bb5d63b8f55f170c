import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';
import {ClientsScreen} from './ClientsScreen';

export const clientsRoutes = {
  stackScreens: {Clients: ClientsScreen, ClientDetail: ClientDetailScreen},
  fullScreens: {ClientForm: ClientFormScreen},
};
