import {useEffect} from 'react';
import {useFakeState} from '../useFakeState';

const DELIVERY_INTERVAL_MS = 1000;

function NotificationSettings({state}) {
  const {permission} = useFakeState(state);
  return (
    <div className="system-sheet" role="dialog" aria-label="System settings">
      <header>
        System settings
        <button onClick={() => state.update({isSettingsOpen: false})}>
          Back to Shimebi
        </button>
      </header>
      <label>
        <input
          type="checkbox"
          checked={permission === 'granted'}
          onChange={event =>
            state.update({
              permission: event.target.checked ? 'granted' : 'denied',
            })
          }
        />{' '}
        Allow notifications
      </label>
    </div>
  );
}

function NotificationBanner({notification, onPress, onDismiss}) {
  return (
    <div role="alert" style={styles.banner}>
      <button style={styles.content} onClick={() => onPress(notification)}>
        <small>Shimebi</small>
        <span style={styles.title}>{notification.title}</span>
        <span style={styles.body}>{notification.body}</span>
      </button>
      <button
        aria-label="Dismiss notification"
        style={styles.dismissButton}
        onClick={() => onDismiss(notification)}>
        ×
      </button>
    </div>
  );
}

/** Delivers the fake's notifications on time and shows the newest one, or the system's notification settings. */
export function NotificationOverlay({services: {device, notifications}}) {
  const {displayed, isSettingsOpen} = useFakeState(notifications.state);

  useEffect(() => {
    const timer = setInterval(
      () => notifications.deliverNotifications(),
      DELIVERY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [notifications]);

  useEffect(() => {
    device.state.update({isForeground: !isSettingsOpen});
  }, [device, isSettingsOpen]);

  if (isSettingsOpen) {
    return <NotificationSettings state={notifications.state} />;
  }
  return displayed.length > 0 ? (
    <NotificationBanner
      notification={displayed[0]}
      onPress={notifications.pressNotification}
      onDismiss={notifications.dismissNotification}
    />
  ) : null;
}

const plainButton = {
  border: 0,
  background: 'none',
  color: 'inherit',
  fontFamily: 'inherit',
  cursor: 'pointer',
};

const styles = {
  banner: {
    position: 'absolute',
    inset: '46px 8px auto',
    display: 'flex',
    borderRadius: 20,
    background: '#f2f2f7',
    boxShadow: '0 8px 28px rgb(0 0 0 / 35%)',
  },
  content: {
    ...plainButton,
    flex: 1,
    display: 'grid',
    padding: '10px 0 12px 16px',
    textAlign: 'left',
  },
  title: {fontFamily: 'Poppins-SemiBold'},
  body: {overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap'},
  dismissButton: {...plainButton, width: 44, fontSize: 20},
};
