import Settings from 'lucide-react-native/icons/settings';
import {SyncFailureBadge} from '~components/Cloud/SyncFailureBadge';
import {AboutScreen} from './AboutScreen';
import {ProfileFormScreen} from './ProfileFormScreen';
import {SettingsScreen} from './SettingsScreen';
import {WidgetGuideScreen} from './WidgetGuideScreen';

export const settingsRoutes = {
  tab: {
    name: 'Settings',
    icon: Settings,
    component: SettingsScreen,
    badge: SyncFailureBadge,
  },
  stackScreens: {About: AboutScreen, WidgetGuide: WidgetGuideScreen},
  fullScreens: {ProfileForm: ProfileFormScreen},
};
