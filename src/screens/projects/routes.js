import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectsScreen} from './ProjectsScreen';

export const projectsRoutes = {
  tab: {name: 'Projects', icon: BriefcaseBusiness, component: ProjectsScreen},
  stackScreens: {ProjectDetail: ProjectDetailScreen},
  fullScreens: {ProjectForm: ProjectFormScreen},
};
