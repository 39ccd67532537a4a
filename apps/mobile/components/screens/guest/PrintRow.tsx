import { toastError } from '@/components/ui/Overlays';
import { Row } from '@/components/ui/Row';
import { openUrl } from '@/lib/device/openUrl';
import { useGuidebook } from '@/lib/hooks/guidebook';
import { guestPrintUrl } from '@/lib/hooks/print';

export function PrintRow() {
  const { stay, online } = useGuidebook();
  return (
    <Row
      icon="print-outline"
      title="Print or save as PDF"
      detail={online ? undefined : 'Needs a connection'}
      onPress={stay && online ? () => openUrl(guestPrintUrl(stay.token)).catch(toastError) : undefined}
    />
  );
}
