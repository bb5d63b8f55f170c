import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  EstimateNotice,
  FittedAmount,
  Screen,
  ScreenHeader,
  VirtualList,
} from '~components/Common';
import {ProjectCard} from '~components/Projects/ProjectCard';
import {useReceivables} from '~hooks/useHome';

function renderReceivable({item}) {
  return <ProjectCard project={item.project} amount={item.amount} />;
}

/** The projects behind To invoice or To collect, by route parameter `status`. */
export function ReceivablesScreen({navigation, route}) {
  const {status} = route.params;
  const {t} = useTranslation();
  const {items, total} = useReceivables(status);

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t(`home.receivables.${status}`)}
        subtitle={t('home.receivablesSubtitle')}>
        <FittedAmount amount={total} variant="hero" color="headerText" />
        <EstimateNotice isOnHeader />
      </ScreenHeader>
      <VirtualList
        data={items}
        renderItem={renderReceivable}
        ListEmptyComponent={
          <EmptyView
            icon={Check}
            title={t(`home.noReceivablesTitle.${status}`)}
            message={t(`home.noReceivablesMessage.${status}`)}>
            <ActionButton
              label={t('home.seeProjects')}
              variant="outline"
              onPress={() =>
                navigation.navigate('ProjectsTab', {
                  screen: 'Projects',
                  pop: true,
                })
              }
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}
