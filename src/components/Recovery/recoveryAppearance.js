import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Save from 'lucide-react-native/icons/save';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const REASON_APPEARANCE = {
  daily: {icon: Sunrise, tone: 'blue'},
  manual: {icon: Save, tone: 'orange'},
  before_sync: {icon: RefreshCw, tone: 'slate'},
  before_restore: {icon: Undo2, tone: 'purple'},
};

/** By the SnapshotError code of a failed read. */
export const FAULT_APPEARANCE = {
  damaged: {icon: FileX, tone: 'red'},
  newerVersion: {icon: CircleArrowUp, tone: 'slate'},
  unreadable: {icon: FileQuestionMark, tone: 'red'},
  diskFull: {icon: HardDrive, tone: 'red'},
};

/** By the keys of a diff, in display order. */
export const CHANGE_APPEARANCE = {
  added: {icon: Plus, tone: 'green'},
  changed: {icon: Pencil, tone: 'orange'},
  removed: {icon: Minus, tone: 'red'},
};
