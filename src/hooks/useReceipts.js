import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {selectReceiptRevision} from '~redux/slices/cloudSlice';
import {pickReceipt} from '~redux/thunks/receiptThunks';
import {findReceiptUri} from '~services/receiptFiles';

/**
 * Picks a photo into the `receiptPath` field of `form`. `status` is null, 'picking' or the
 * last status of `pickReceipt`. `waitForPick()` resolves to the status of the running pick, if any.
 */
export function useReceiptPicker(form) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState(null);
  const runningPick = useRef(null);

  async function runPick(source) {
    Keyboard.dismiss();
    setStatus('picking');
    const result = await dispatch(pickReceipt(source));
    if (result.receiptPath) {
      form.setValue('receiptPath', result.receiptPath, {shouldDirty: true});
    }
    setStatus(result.status);
    runningPick.current = null;
    return result.status;
  }

  function startPick(source) {
    if (!runningPick.current) {
      runningPick.current = runPick(source);
    }
  }

  return {status, startPick, waitForPick: async () => runningPick.current};
}

/**
 * Returns `{status, uri, markUnreadable}` for the photo at `receiptPath`. `status` is 'loading',
 * 'ready', 'unreadable', or 'missing' until the file arrives from the cloud.
 */
export function useReceiptImage(receiptPath) {
  const {fileSystem} = useServices();
  const receiptRevision = useSelector(selectReceiptRevision);
  const [image, setImage] = useState({status: 'loading'});

  useEffect(() => {
    let isCurrent = true;
    findReceiptUri(fileSystem, receiptPath).then(uri => {
      if (isCurrent) {
        setImage({status: uri ? 'ready' : 'missing', uri});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, receiptPath, receiptRevision]);

  return {...image, markUnreadable: () => setImage({status: 'unreadable'})};
}
