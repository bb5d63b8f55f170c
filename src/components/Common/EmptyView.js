import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Illustration} from './Illustration';

/** An empty, locked or failed state. `children` are the buttons for the next action. */
export function EmptyView({icon, title, message, children}) {
  return (
    <Card style={styles.card}>
      {icon && <Illustration icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="section" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

export function NoResultsView({query}) {
  const {t} = useTranslation();
  return (
    <EmptyView
      icon={SearchX}
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage', {query: query.trim()})}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 20,
    paddingVertical: 24,
  },
  texts: {alignSelf: 'stretch', gap: 4},
  actions: {alignSelf: 'stretch', gap: 10, marginTop: 2},
});
