import { useSyncExternalStore, type ReactElement } from 'react';
import type { SystemControls } from '../system-controls';
import { Checkbox } from './Checkbox';

export function NotificationControl({ controls }: { controls: SystemControls }): ReactElement {
  const { onNotificationsChange, getNotifications, pressNotificationAction } = controls;
  const { chats, call, newDeviceTitle } = useSyncExternalStore(
    onNotificationsChange,
    getNotifications,
  );
  return (
    <details>
      <summary>Notifications ({[...chats, call, newDeviceTitle].filter(Boolean).length})</summary>
      <div className="row">
        <Checkbox label="Locked" defaultChecked={false} onChange={controls.setLocked} />
        <button onClick={controls.triggerIncomingCall}>Push a call</button>
        <button onClick={controls.triggerMessage}>Push a message</button>
      </div>
      {newDeviceTitle && <div className="row">{newDeviceTitle}</div>}
      {call && (
        <div className="row">
          {call.title} {call.callerName}
          <button
            onClick={() => pressNotificationAction({ kind: 'declineCall', callId: call.callId })}
          >
            Decline
          </button>
          <button
            onClick={() => pressNotificationAction({ kind: 'acceptCall', callId: call.callId })}
          >
            Accept
          </button>
        </div>
      )}
      {chats.map(({ conversationId, title }) => (
        <div className="row" key={conversationId}>
          {title}
          <button onClick={() => pressNotificationAction({ kind: 'openChat', conversationId })}>
            Open
          </button>
        </div>
      ))}
    </details>
  );
}
