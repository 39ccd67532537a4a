import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tokens';
import type { SyncStatus } from '@/lib/hooks/unsent';

export const statusLooks: Record<SyncStatus['kind'], { icon: IconName; tone: Tone }> = {
  sent: { icon: 'cloud-done-outline', tone: 'plain' },
  busy: { icon: 'sync-outline', tone: 'plain' },
  offline: { icon: 'cloud-offline-outline', tone: 'attention' },
  attention: { icon: 'time-outline', tone: 'attention' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};
