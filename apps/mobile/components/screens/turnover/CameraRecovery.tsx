import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { toast, toastError } from '@/components/ui/Overlays';
import type { Picked } from '@/lib/device/picker';
import { useInterruptedErrand, type Errand } from '@/lib/hooks/cameraErrand';
import { useUser } from '@/lib/hooks/session';
import { usePropertyWork } from '@/lib/hooks/workspace';
import { useErrand } from './useErrand';

function Finish({ errand, photos }: { errand: Errand; photos: Picked[] }) {
  const { onPicked } = useErrand(errand);
  const known = usePropertyWork(errand.propertyId).data !== undefined;
  const finish = useEffectEvent(async () => {
    await onPicked(photos);
    if (errand.kind === 'issue') router.navigate(`/issues/${errand.issueId}`);
    else router.navigate(`/properties/${errand.propertyId}/${errand.kind}`);
    toast('Your photo was kept');
  });
  useEffect(() => {
    if (known) finish().catch(toastError);
  }, [known]);
  return null;
}

/** After Android closed the app behind the camera, files the photo where it belongs and goes back there. */
export function CameraRecovery() {
  const found = useInterruptedErrand(useUser().id);
  return found ? <Finish {...found} /> : null;
}
