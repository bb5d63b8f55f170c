import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Wallet from 'lucide-react-native/icons/wallet';

export const AGENDA_APPEARANCE = {
  delivery: {icon: Package, tone: 'blue'},
  invoice: {icon: FileText, tone: 'orange'},
  payment: {icon: Wallet, tone: 'green'},
  task: {icon: ListChecks, tone: 'purple'},
};
