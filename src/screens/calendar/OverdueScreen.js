import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '~components/Common';
import {useOverdueItems} from '~hooks/useCalendar';
import {EmptyListView} from './components/EmptyListView';
import {ItemList} from './components/ItemList';

export function OverdueScreen() {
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
          <EmptyListView
            icon={Check}
            title={t('calendar.overdue.emptyTitle')}
            message={t('calendar.overdue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
