import {useEffect} from 'react';
import {useServices} from '~context/ServicesContext';
import {useStorageStatus} from '~hooks/useStorageStatus';
import {LaunchRecoveryScreen} from './LaunchRecoveryScreen';
import {UpdateRequiredScreen} from './UpdateRequiredScreen';

/** Renders `children` once the stored data is loaded. The splash screen stays until then. */
export function LaunchGate({children}) {
  const {device} = useServices();
  const {status} = useStorageStatus();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  switch (status) {
    case 'loading':
      return null;
    case 'ready':
      return children;
    case 'newerVersion':
      return <UpdateRequiredScreen />;
    default:
      return <LaunchRecoveryScreen />;
  }
}
