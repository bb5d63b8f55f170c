import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {AppText, ListRow} from '~components/Common';
import {getHeadlineAmount} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {useHasDuplicateNumber} from '~hooks/useDocuments';
import {useFormatters} from '~hooks/useFormatters';
import {DocumentStatusChip} from './DocumentStatusChip';

const TYPE_APPEARANCE = {
  quote: {icon: Calculator, tone: 'blue'},
  invoice: AGENDA_APPEARANCE.invoice,
};
const DUPLICATE_APPEARANCE = {
  icon: TriangleAlert,
  tone: 'red',
  titleColor: 'danger',
};

export function DocumentRow({document}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const isDuplicate = useHasDuplicateNumber(document);
  const {id, type, number, status, issueDate} = document;
  const detail = isDuplicate
    ? t('documents.duplicate.flag')
    : formatShortDate(issueDate);

  return (
    <ListRow
      {...(isDuplicate ? DUPLICATE_APPEARANCE : TYPE_APPEARANCE[type])}
      title={number}
      subtitle={`${t(`documents.types.${type}`)} · ${detail}`}
      trailing={
        <View style={styles.trailing}>
          <AppText
            weight="semibold"
            style={status === 'void' && styles.voidAmount}>
            {formatYen(getHeadlineAmount(document))}
          </AppText>
          <DocumentStatusChip status={status} />
        </View>
      }
      onPress={() => navigation.navigate('Document', {documentId: id})}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: 2},
  voidAmount: {textDecorationLine: 'line-through'},
});
