import { useCallback } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useUnsentOf } from '@/lib/hooks/guestUnsent';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { unsentWords } from '../stay/unsentWords';

/** With no signal, reminds the guest of what their host does not have yet. */
export function UnsentLine() {
  const { stay, online } = useGuidebook();
  const stayId = stay?.stayId;
  const entries = useUnsentOf(useCallback(async () => (stayId ? [stayId] : []), [stayId]));
  const title = !online && entries && unsentWords(entries);
  if (!title) return null;
  return (
    <Notice icon="cloud-upload-outline" title={title} detail="Open this guidebook when you have signal to send." />
  );
}
