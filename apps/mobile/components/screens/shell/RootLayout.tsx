import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Overlays } from '@/components/ui/Overlays';
import { KeyboardRoot } from '@/lib/device/keyboard';
import { queryClient } from '@/lib/hooks/queryClient';
import { useAppStart } from '@/lib/hooks/useAppStart';
import { stackOptions } from './stackOptions';

export function RootLayout() {
  useAppStart();
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardRoot>
        <StatusBar style="dark" />
        <Stack screenOptions={stackOptions} />
        <Overlays />
      </KeyboardRoot>
    </QueryClientProvider>
  );
}
