import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {NoticeBanner} from '~components/Common';

const OUTCOME_APPEARANCES = {
  pending: {icon: Hourglass, tone: 'blue'},
  unconfirmed: {icon: Hourglass, tone: 'blue'},
  nothingToRestore: {icon: SearchX, tone: 'orange'},
  unreachable: {icon: CloudOff, tone: 'red'},
  failed: {icon: CircleAlert, tone: 'red'},
};

/** Explains the `outcome` of a purchase or restore. Success and a cancel by the user render nothing. */
export function OutcomeNotice({outcome}) {
  const {t} = useTranslation();
  const appearance = OUTCOME_APPEARANCES[outcome];
  const message = appearance && t(`subscription.outcomes.${outcome}`);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <NoticeBanner {...appearance} message={message} /> : null;
}
