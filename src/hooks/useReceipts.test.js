import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from '~context/ServicesContext';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {reportReceiptArrival} from '~redux/slices/cloudSlice';
import {createAppStore} from '~redux/store/createAppStore';
import {useReceiptImage} from './useReceipts';

test('a missing receipt becomes ready when its file arrives from the cloud', async () => {
  const services = createFakeServices();
  const store = createAppStore(services);
  const directory = `${services.fileSystem.documentDirectory}/receipts`;
  const {result} = renderHook(() => useReceiptImage('receipts/photo-1.jpg'), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current.status).toBe('missing'));

  await services.fileSystem.makeDirectory(directory);
  await services.fileSystem.writeText(`${directory}/photo-1.jpg`, 'photo');
  await act(async () => store.dispatch(reportReceiptArrival()));

  expect(result.current.status).toBe('ready');
});
