import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Picture } from '@guestbook/domain/contract/media';
import type { ShownGuidebook, ShownPage } from '@guestbook/domain/guidebook';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { useConnection } from '@/lib/api/connection';
import { ApiError } from '@/lib/api/errors';
import { fetchGuidePage, signedMediaUrl, type Stay } from '@/lib/api/guest';
import { mediaUrl } from '@/lib/api/media';
import { savedImageUri } from '@/lib/offline/guidebook/copy';
import type { Visit } from '@/lib/offline/guidebook/visit';
import { createVisitStore, type VisitState } from '@/lib/offline/guidebook/visitState';

interface Source
  extends Pick<Visit, 'code' | 'store'>, Partial<Pick<Visit, 'refresh' | 'hurry' | 'loadEveryPage' | 'writeTurn'>> {
  preview?: true;
}

export const GuidebookContext = createContext<Source | undefined>(undefined);

/** A value for the context that saves nothing and has no stay. */
export const previewOf = (guidebook: ShownGuidebook, code = ''): Source => ({
  code,
  store: createVisitStore(guidebook),
  preview: true,
});

function useSource(): Source {
  const source = useContext(GuidebookContext);
  if (!source) throw new Error('This screen belongs under the guest layout');
  return source;
}

const useVisitState = <Part>(select: (state: VisitState) => Part) => useStore(useSource().store, useShallow(select));

export function useGuidebook() {
  const { code, preview = false, refresh } = useSource();
  const { guidebook, stay, behind, doorChanged } = useVisitState(({ guidebook, stay, behind, doorChanged }) => ({
    guidebook,
    stay,
    behind,
    doorChanged,
  }));
  const connected = useConnection(({ online }) => online);
  if (!guidebook) throw new Error('The guest layout shows its screens only with a guidebook');
  return {
    code,
    guidebook,
    stay,
    preview,
    doorChanged,
    online: connected && !behind,
    refresh: async () => refresh?.(),
  };
}

/** The guest's stay, on any screen under `withStay`. */
export function useStay(): Stay {
  const stay = useVisitState((state) => state.stay);
  if (!stay) throw new Error('This screen belongs under withStay');
  return stay;
}

export const useWriteTurn = () => useSource().writeTurn;

export const useSaveState = () => useVisitState(({ save }) => save);

/** True when closing the guidebook with no signal would lose it. */
export const useOnlyOnScreen = () => useVisitState(({ reopens }) => reopens === false);

/** True when the server itself failed the last refresh, so that the guest's signal is not blamed. */
export const useServerFailing = () => useVisitState(({ error }) => (error?.status ?? 0) >= 500);

/** One page with its content, in the shape that `Loaded` takes. */
export function useGuidePage(id: string): { data: ShownPage | undefined; error: Error | null; refetch(): unknown } {
  const { guidebook, stay, refresh } = useGuidebook();
  const listed = guidebook.pages.find((page) => page.id === id);
  const query = useQuery({
    queryKey: ['guidePage', stay?.stayId, id],
    queryFn: async () => (stay ? fetchGuidePage(stay, id) : null),
    enabled: Boolean(stay && listed?.partial),
  });
  if (!listed?.partial) return { data: listed, error: null, refetch: refresh };

  const refused = query.error instanceof ApiError && !query.error.passing;
  const error = refused || !query.data ? query.error : null;
  return { data: query.data ?? undefined, error, refetch: () => Promise.all([refresh(), query.refetch()]) };
}

/** The pages for a search. Those that the device does not store get their words once the server answers. */
export function useEveryPage(): ShownPage[] {
  const { loadEveryPage } = useSource();
  const { guidebook, online } = useGuidebook();
  const synced = useVisitState(({ signature }) => signature !== undefined);
  const wanted = online && synced && guidebook.pages.some(({ partial }) => partial);
  useEffect(() => {
    if (wanted) void loadEveryPage?.();
  }, [wanted, loadEveryPage]);
  return guidebook.pages;
}

/** The saved file if there is one, otherwise a freshly signed address. Undefined while there is neither. */
export function usePictureUri(picture: Picture | null | undefined, width?: ImageWidth): string | undefined {
  const { code, preview, hurry } = useSource();
  const id = picture?.id ?? '';
  const { saved, coming, signature } = useVisitState((state) => ({
    saved: state.savedImages.has(id),
    coming: state.comingImages.has(id),
    signature: state.signature,
  }));
  const [file, setFile] = useState<{ id: string; uri?: string }>();

  useEffect(() => {
    if (coming) hurry?.(id);
    if (!saved) return;
    let showing = true;
    void savedImageUri(code, id)
      .catch(() => undefined)
      .then((uri) => showing && setFile({ id, uri }));
    return () => void (showing = false);
  }, [code, id, saved, coming, hurry]);

  if (!picture) return undefined;
  if (preview) return mediaUrl(picture, width);
  if (saved && (file?.id !== id || file.uri)) return file?.id === id ? file.uri : undefined;
  return signature && !coming ? mediaUrl({ url: signedMediaUrl(id, signature) }, width) : undefined;
}
