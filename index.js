import {AppRegistry} from 'react-native';
import {App} from '~App';
import {parseBuildConfig} from '~config/buildConfig';
import {buildVariables} from '~native/buildVariables';
import {createNativeServices} from '~native/createNativeServices';
import {registerNotificationHandlers} from '~native/notifications';
import {name as appName} from './app.json';

const services = createNativeServices(parseBuildConfig(buildVariables));

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
