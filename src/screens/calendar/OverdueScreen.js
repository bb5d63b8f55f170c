import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  Screen,
  ScreenHeader,
} from '~components/Common';
import {useOverdueItems} from '~hooks/useCalendar';
import {ItemList} from './components/ItemList';

export function OverdueScreen({navigation}) {
  const {t} = useTranslation();
  const items = useOverdueItems();

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('calendar.overdue.title')}
        subtitle={t('calendar.overdue.subtitle')}
      />
      <ItemList
        items={items}
        isDateShown
        emptyView={
          <EmptyView
            icon={Check}
            title={t('calendar.overdue.emptyTitle')}
            message={t('calendar.overdue.emptyMessage')}>
            <ActionButton
              label={t('calendar.backToCalendar')}
              variant="outline"
              onPress={navigation.goBack}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}
