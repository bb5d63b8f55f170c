import {enterForeground} from '~redux/slices/lifecycleSlice';
import {takeDailySnapshot} from '~redux/thunks/snapshotThunks';

export const snapshotListeners = [
  {
    actionCreator: enterForeground,
    effect: (action, {dispatch}) => dispatch(takeDailySnapshot()),
  },
];
