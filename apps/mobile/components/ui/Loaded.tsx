import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from './Notice';
import { Empty, Loading } from './States';

interface Source<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Shows a query's data, its loading state or its failure. A failed load never looks like an empty list. */
export function Loaded<Data>({ query, children }: { query: Source<Data>; children(data: Data): ReactNode }) {
  const { data, error } = query;
  const retry = { label: 'Try again', onPress: () => query.refetch() };
  // Once the server has said no, what was loaded before must not stay on screen.
  const refused = error && 'passing' in error && !error.passing;
  const offline = error && 'status' in error && error.status === 0;
  const icon = refused ? 'lock-closed-outline' : offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  if (error && (data === undefined || refused)) {
    const title = refused ? 'Not available' : offline ? "Can't connect" : "Couldn't load this";
    const detail = offline ? 'This needs a connection.' : error.message;
    const action = refused ? { label: 'Go to home', onPress: () => router.replace('/') } : retry;
    return <Empty icon={icon} title={title} detail={detail} action={{ ...action, kind: 'outline' }} />;
  }
  if (data === undefined) return <Loading />;
  return (
    <>
      {error && (
        <Notice
          tone="attention"
          icon={icon}
          title={`${offline ? 'Offline' : "Couldn't refresh"}. This may be out of date.`}
          action={retry}
        />
      )}
      {children(data)}
    </>
  );
}
