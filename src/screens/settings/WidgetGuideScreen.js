import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {
  DetailRow,
  EmptyView,
  RowCard,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeading,
} from '~components/Common';

const STEP_ICONS = {hold: Pointer, find: Search, add: SquarePlus};
const LAUNCHER = Platform.select({android: 'android', default: 'ios'});

export function WidgetGuideScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading="back" title={t('settings.widget.heading')} />
      <ScrollBody>
        <EmptyView
          icon={LayoutGrid}
          title={t('settings.widget.title')}
          message={t('settings.widget.message')}
        />
        <SectionHeading title={t('settings.widget.stepsHeading')} />
        <RowCard>
          {Object.entries(STEP_ICONS).map(([step, icon], index) => (
            <DetailRow
              key={step}
              icon={icon}
              label={t('settings.widget.stepNumber', {number: index + 1})}
              value={t(`settings.widget.steps.${LAUNCHER}.${step}`)}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
