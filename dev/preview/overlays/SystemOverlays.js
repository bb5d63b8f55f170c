import {NotificationOverlay} from './NotificationOverlay';
import {ShareOverlay} from './ShareOverlay';

/** What the operating system would draw over the app. */
export function SystemOverlays({services}) {
  return (
    <>
      <ShareOverlay services={services} />
      <NotificationOverlay services={services} />
    </>
  );
}
