import {BillingSection} from './BillingSection';
import {CloudSection} from './CloudSection';
import {DatasetSection} from './DatasetSection';
import {DeviceSection} from './DeviceSection';
import {ExportSection} from './ExportSection';
import {NotificationSection} from './NotificationSection';
import {ReceiptSection} from './ReceiptSection';
import {StorageSection} from './StorageSection';
import {WidgetSection} from './WidgetSection';

/** The controls beside the phone, which drive the fakes. */
export function Panel({services}) {
  return (
    <>
      <DatasetSection />
      <DeviceSection services={services} />
      <BillingSection services={services} />
      <StorageSection services={services} />
      <ReceiptSection services={services} />
      <ExportSection services={services} />
      <NotificationSection services={services} />
      <WidgetSection services={services} />
      <CloudSection services={services} />
    </>
  );
}
