import House from 'lucide-react-native/icons/house';
import {HomeScreen} from './HomeScreen';
import {ReceivablesScreen} from './ReceivablesScreen';

export const homeRoutes = {
  tab: {name: 'Home', icon: House, component: HomeScreen},
  stackScreens: {Receivables: ReceivablesScreen},
};
