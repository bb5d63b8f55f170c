import noop from 'lodash/noop';
import {enterForeground} from '~redux/slices/lifecycleSlice';
import {purgeTombstones} from '~redux/slices/recordsSlice';
import {removeUnusedReceipts} from '~redux/thunks/receiptThunks';

export const cleanupListeners = [
  {
    actionCreator: enterForeground,
    effect: async (action, {dispatch}) => {
      dispatch(purgeTombstones());
      // A failure only leaves files behind, and the next foreground tries again.
      await dispatch(removeUnusedReceipts()).catch(noop);
    },
  },
];
