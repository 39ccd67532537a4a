import { router, type Href } from 'expo-router';
import { useCallback } from 'react';
import { toast, toastError } from '@/components/ui/Overlays';
import { copyText } from '@/lib/device/share';
import { useGuidebook } from '@/lib/hooks/guidebook';
import type { OnCopy } from './arrival/Essentials';
import type { GuestPath } from './paths';

const previewable = (path: GuestPath) => /^(|arrival|search|pages\/.+)$/.test(path);

export const copyWithToast: OnCopy = (text, what) =>
  void copyText(text).then(() => toast(`${what} copied`), toastError);

/** Moves around a guidebook, for a guest or in the host's preview. */
export function useGuestNavigation() {
  const { code, preview, guidebook } = useGuidebook();
  const home = preview ? `/properties/${guidebook.property.id}/preview` : `/g/${code}`;
  const open = useCallback(
    (path: GuestPath, how: 'push' | 'replace' = 'push') => {
      if (preview && !previewable(path)) toast('Guests use this. It is not part of the preview.');
      else router[how]((preview ? `${home}?at=${encodeURIComponent(path)}` : `${home}/${path}`) as Href);
    },
    [home, preview],
  );
  return { home: home as Href, open };
}
