import AppWindow from 'lucide-react-native/icons/app-window';
import Handshake from 'lucide-react-native/icons/handshake';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrainFront from 'lucide-react-native/icons/train-front';

export const CATEGORY_APPEARANCE = {
  supplies: {icon: PencilRuler, tone: 'orange'},
  transport: {icon: TrainFront, tone: 'blue'},
  communication: {icon: Smartphone, tone: 'slate'},
  software: {icon: AppWindow, tone: 'purple'},
  outsourcing: {icon: Handshake, tone: 'green'},
  other: {icon: Shapes, tone: 'red'},
};
