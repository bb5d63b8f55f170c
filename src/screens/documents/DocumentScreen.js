import {useDisplayedRecord} from '~hooks/useDisplayedRecord';
import {useDocument} from '~hooks/useDocuments';
import {useIsPro} from '~hooks/useIsPro';
import {usePressThrottle} from '~hooks/usePressThrottle';
import {DocumentView} from './components/DocumentView';
import {DraftEditor} from './components/DraftEditor';

/** Route parameters are `useDocument`'s. Only a draft can be edited, and only with Pro. */
export function DocumentScreen({route}) {
  const liveDocument = useDocument(route.params);
  const document = useDisplayedRecord(liveDocument);
  const isPro = useIsPro();
  // Both views share one throttle, because "Mark paid" appears under a finger that double-taps "Mark sent".
  const throttleStatusPress = usePressThrottle();
  if (!document) {
    return null;
  }

  return isPro && document.status === 'draft' ? (
    <DraftEditor
      key={document.id}
      draft={document}
      isDeleted={!liveDocument}
      throttleStatusPress={throttleStatusPress}
    />
  ) : (
    <DocumentView
      document={document}
      throttleStatusPress={throttleStatusPress}
    />
  );
}
