import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast, toastError } from '@/components/ui/Overlays';
import type { Picked } from '@/lib/device/picker';
import { recoverErrand, type FieldErrand } from '@/lib/hooks/cameraErrand';
import { useUser } from '@/lib/hooks/session';
import { usePropertyWork } from '@/lib/hooks/workspace';
import { useErrand } from './useErrand';

interface Unfiled {
  errand: FieldErrand;
  photos: Picked[];
}

function returnTo(screen: string) {
  router.navigate(screen as Href);
  toast('Your photo was kept');
}

function Finish({ errand, photos }: Unfiled) {
  const { onPicked } = useErrand(errand);
  const known = usePropertyWork(errand.propertyId).data !== undefined;
  const finish = useEffectEvent(async () => {
    await onPicked(photos);
    returnTo(errand.kind === 'issue' ? `/issues/${errand.issueId}` : `/properties/${errand.propertyId}/turnover`);
  });
  useEffect(() => {
    if (known) finish().catch(toastError);
  }, [known]);
  return null;
}

/** After Android closed the app behind the camera, files the photo where it belongs and goes back there. */
export function CameraRecovery() {
  const userId = useUser().id;
  const [unfiled, setUnfiled] = useState<Unfiled>();
  useEffect(() => {
    recoverErrand(userId).then((found) => {
      if (found?.errand.kind === 'draft') returnTo(found.errand.screen);
      else if (found) setUnfiled({ errand: found.errand, photos: found.photos });
    }, toastError);
  }, [userId]);
  return unfiled ? <Finish {...unfiled} /> : null;
}
