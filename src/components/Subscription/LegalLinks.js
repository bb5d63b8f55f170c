import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import {useServices} from '~context/ServicesContext';
import {useExternalLink} from '~hooks/useExternalLink';
import {HEIGHTS} from '~theme/metrics';

export function LegalLinks() {
  const {t} = useTranslation();
  const {config} = useServices();
  const openExternalLink = useExternalLink();
  const links = [
    {label: t('subscription.terms'), url: config.termsUrl},
    {label: t('subscription.privacy'), url: config.privacyUrl},
    {
      label: t('subscription.sellerInformation'),
      url: config.sellerInformationUrl,
    },
  ];

  return (
    <View style={styles.links}>
      {links.map(({label, url}) => (
        <Touchable
          key={label}
          role="link"
          onPress={() => openExternalLink(url)}
          style={styles.link}>
          <AppText variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
  },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: HEIGHTS.touchTarget,
    minHeight: HEIGHTS.touchTarget,
  },
  label: {textDecorationLine: 'underline'},
});
