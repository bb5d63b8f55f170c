import {RecoveryScreen} from './RecoveryScreen';

export const recoveryRoutes = {stackScreens: {Recovery: RecoveryScreen}};
