import { useLayoutEffect } from 'react';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { takeOverFirstPage } from '@/lib/device/firstPage';

export function Crashed({ retry }: ErrorBoundaryProps) {
  useLayoutEffect(() => takeOverFirstPage(), []);
  // A browser that failed to load a part of the app gets it only by loading the page again.
  const tryAgain = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <Empty
      icon="alert-circle-outline"
      title="This screen could not open"
      detail="Your saved guidebooks and unsent work are safe on this device."
      action={{ label: 'Try again', onPress: tryAgain }}
    />
  );
}

export function NotFound() {
  return (
    <Screen title="Page not found">
      <Empty
        icon="compass-outline"
        title="There is nothing at this address"
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
