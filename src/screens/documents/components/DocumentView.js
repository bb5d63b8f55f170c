import {useNavigation} from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  DetailRow,
  EstimateNotice,
  FittedAmount,
  RowCard,
  Screen,
  SectionHeading,
  VirtualList,
} from '~components/Common';
import {getHeadlineAmount} from '~domain/documentTotals';
import {useDocumentActions} from '~hooks/useDocumentActions';
import {useIsPro} from '~hooks/useIsPro';
import {usePdfExport} from '~hooks/usePdfExport';
import {DocumentDetailsCard} from './DocumentDetailsCard';
import {DocumentFooter} from './DocumentFooter';
import {DocumentHeader} from './DocumentHeader';
import {DocumentNotices} from './DocumentNotices';
import {lineListStyles} from './lineListStyles';
import {LineRow} from './LineRow';
import {TotalsCard} from './TotalsCard';
import {useDocumentMenu} from './useDocumentMenu';

/** Returns the ActionButton props of the next step for `document`, or undefined for a draft. */
function useStatusAction(document, runProAction) {
  const {t} = useTranslation();
  const {convertQuote, markPaid, markUnpaid, requestReissue} =
    useDocumentActions();
  const sentActions = {
    quote: {
      label: t('documents.convert'),
      onPress: () => runProAction(convertQuote),
    },
    invoice: {
      label: t('documents.markPaid'),
      onPress: () => markPaid(document),
    },
  };
  const actionsByStatus = {
    sent: {...sentActions[document.type], variant: 'accent'},
    paid: {
      label: t('documents.markUnpaid'),
      variant: 'outline',
      onPress: () => markUnpaid(document),
    },
    void: {
      label: t('documents.reissue'),
      variant: 'outline',
      onPress: () => runProAction(requestReissue),
    },
  };
  return actionsByStatus[document.status];
}

function DocumentBody({document}) {
  const {t} = useTranslation();
  const {type, lines, notes} = document;

  return (
    <VirtualList
      data={lines}
      renderItem={({item, index}) => (
        <LineRow
          line={item}
          index={index}
          isLast={index === lines.length - 1}
        />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View style={lineListStyles.header}>
          <DocumentNotices document={document} />
          <DocumentDetailsCard document={document} />
          <SectionHeading title={t('documents.lines.heading')} />
        </View>
      }
      ListFooterComponent={
        <View style={lineListStyles.footer}>
          <TotalsCard type={type} lines={lines} />
          {notes !== '' && (
            <RowCard>
              <DetailRow
                icon={StickyNote}
                label={t('documents.note')}
                value={notes}
              />
            </RowCard>
          )}
          <EstimateNotice />
        </View>
      }
    />
  );
}

/** A document that cannot be edited. Without Pro, it can still be marked paid or unpaid, voided or, as a draft, deleted. */
export function DocumentView({document, throttleStatusPress}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const isPro = useIsPro();
  const {exportPdf, isExporting} = usePdfExport();

  function runProAction(runAction) {
    if (isPro) {
      runAction(document);
    } else {
      navigation.navigate('Paywall', {reason: 'documents'});
    }
  }

  const menuActions = useDocumentMenu(document, runProAction);
  const statusAction = useStatusAction(document, runProAction);

  return (
    <Screen>
      <DocumentHeader document={document} menuActions={menuActions}>
        <View accessible>
          <AppText variant="caption" color="headerSecondaryText">
            {t(`documents.headlineAmount.${document.type}`)}
          </AppText>
          <FittedAmount
            amount={getHeadlineAmount(document)}
            variant="hero"
            color="headerText"
          />
        </View>
      </DocumentHeader>
      <DocumentBody document={document} />
      <DocumentFooter
        statusAction={
          statusAction && {
            ...statusAction,
            onPress: throttleStatusPress(statusAction.onPress),
          }
        }
        isExporting={isExporting}
        onExport={() => runProAction(exportPdf)}
      />
    </Screen>
  );
}
