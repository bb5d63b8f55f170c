import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyView} from '~components/Common';

/** An EmptyView that leads back to the calendar, for a list whose last item has left. */
export function EmptyListView(emptyViewProps) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  return (
    <EmptyView {...emptyViewProps}>
      <ActionButton
        label={t('calendar.backToCalendar')}
        variant="outline"
        onPress={navigation.goBack}
      />
    </EmptyView>
  );
}
