import { Notice } from '@/components/ui/Notice';
import { useNotices } from '@/lib/hooks/workspace';

/** What the server decided otherwise while this device was away: at one property, or at all of them. */
export function Conflicts({ propertyId }: { propertyId?: string }) {
  return useNotices(propertyId).map(({ id, place, text, dismiss }) => (
    <Notice
      key={id}
      title={propertyId ? 'This changed while you worked' : (place ?? 'A property')}
      detail={text}
      action={{ label: 'Got it', onPress: dismiss }}
    />
  ));
}
