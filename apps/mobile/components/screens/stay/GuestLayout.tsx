import { router, Stack, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { normalizeCode } from '@guestbook/domain/codes';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { GuidebookContext } from '@/lib/hooks/guidebook';
import { useVisit, useVisitProperty } from '@/lib/hooks/visits';
import { stackOptions } from '../shell/stackOptions';
import { NoGuidebook } from './NoGuidebook';

/** Also the layout of `/g`: the router tells one guidebook from another only if `[code]` is a level of its own. */
export const GuestStack = () => <Stack screenOptions={stackOptions} />;

function OpenGuidebook({ code }: { code: string }) {
  const address = useGlobalSearchParams<{ code?: string; via?: string }>();
  const scanned = address.via === 'qr' && normalizeCode(address.code ?? '') === code;
  const visit = useVisit(code, scanned);
  const property = useVisitProperty(visit);

  // Once it has opened, a reload or a bookmark of this address is not another scan.
  const opened = property !== undefined;
  useEffect(() => {
    if (!scanned || !opened) return;
    // With the first response's guidebook this runs before the router is ready.
    const timer = setTimeout(() => router.setParams({ via: undefined }));
    return () => clearTimeout(timer);
  }, [scanned, opened]);

  if (!property) return <NoGuidebook visit={visit} />;
  return (
    <GuidebookContext value={visit}>
      <ThemeScope themeColor={property.themeColor} themeFont={property.themeFont}>
        <GuestStack />
      </ThemeScope>
    </GuidebookContext>
  );
}

export function GuestLayout() {
  const code = normalizeCode(useLocalSearchParams<{ code?: string }>().code ?? '');
  return <OpenGuidebook key={code} code={code} />;
}
