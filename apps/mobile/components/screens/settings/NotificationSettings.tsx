import { mayHear, notificationKinds, notificationRules } from '@guestbook/domain/notifications';
import { Card, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { toastError } from '@/components/ui/Overlays';
import { SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useServerOptions } from '@/lib/hooks/account';
import { useAlertPermission } from '@/lib/hooks/alerts';
import { useNotificationPreferences } from '@/lib/hooks/notifications';
import { useWorkspace } from '@/lib/hooks/workspace';

const BELL_COUNTS = 'The bell still counts what is new.';

function DeviceAlerts() {
  const { permission, ask, openSettings } = useAlertPermission();
  switch (permission) {
    case 'granted':
      return (
        <Notice tone="good" title="Alerts are on for this device" detail="They show while Guestbook is running." />
      );
    case 'unasked':
      return (
        <Notice
          title="Alerts are off on this device"
          detail={BELL_COUNTS}
          action={{ label: 'Turn on', onPress: ask }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="attention"
          title="Alerts are blocked on this device"
          detail={openSettings ? BELL_COUNTS : `Allow them in your browser's settings for this site. ${BELL_COUNTS}`}
          action={openSettings && { label: 'Open settings', onPress: openSettings }}
        />
      );
    case 'unsupported':
      return <Notice tone="plain" title="This browser can't show alerts" detail={BELL_COUNTS} />;
    default:
      return null;
  }
}

export function NotificationSettings() {
  const { query, change } = useNotificationPreferences(toastError);
  const sendsMail = useServerOptions().data?.sendsMail;
  const properties = useWorkspace().data ?? [];
  const kinds = notificationKinds.filter(
    (kind) => properties.length === 0 || properties.some(({ access }) => mayHear(access, kind)),
  );
  return (
    <Screen title="Notifications" back="/settings">
      <DeviceAlerts />
      <Loaded query={query}>
        {(preferences) => (
          <>
            {sendsMail && (
              <Card rows>
                <SwitchRow
                  title="Email what I miss"
                  detail="Anything still unread after a minute."
                  value={preferences.byMail}
                  onChange={(byMail) => change({ byMail })}
                />
              </Card>
            )}
            <Section title="Tell me about">
              <Card rows>
                {kinds.map((kind) => (
                  <SwitchRow
                    key={kind}
                    title={notificationRules[kind].label}
                    value={preferences.kinds[kind]}
                    onChange={(on) => change({ kinds: { [kind]: on } })}
                  />
                ))}
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
