import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { PropertySummary } from '@guestbook/domain/contract/workspace';
import { may } from '@guestbook/domain/permissions';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corners, space } from '@/constants/tokens';
import { useOutline } from '@/lib/hooks/pages';
import { draftNames, pageHasDraft, useDraftNames } from '@/lib/hooks/useDraftNames';
import { useWorkPicture } from '@/lib/hooks/workPhotos';
import { usePropertyWork } from '@/lib/hooks/workspace';
import { TurnoverCard } from '../turnover/TurnoverCard';
import { CoverUploads } from './Cover';
import { nextStep } from './nextStep';
import { DraftMark } from './Unsaved';

/** It reads the phone's saved copy, so the way to the turnover board works with no signal. */
export function PropertyHome() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = usePropertyWork(id).data?.summary;
  const owns = summary !== undefined && may(summary.access, 'own');
  const open = (path: 'edit' | 'preview' | 'places') => () => router.push(`/properties/${id}/${path}`);
  return (
    <Screen
      title={summary?.name ?? 'Property'}
      subtitle={summary?.address}
      back="/home"
      actions={owns && <Button kind="link" label="Edit" spoken="Edit property" onPress={open('edit')} />}
    >
      {summary?.cover && <Cover cover={summary.cover} />}
      <CoverUploads propertyId={id} />
      {owns && <ForGuests id={id} />}
      {owns ? (
        <Section title="Turnover">
          <TurnoverCard propertyId={id} />
        </Section>
      ) : (
        <TurnoverCard propertyId={id} />
      )}
      {owns && (
        <Section title="More for guests">
          <Card rows>
            <Row icon="eye-outline" title="Preview as a guest" onPress={open('preview')} />
            <Row icon="map-outline" title="Local guide" onPress={open('places')} />
            <Row
              icon="bar-chart-outline"
              title="Analytics"
              onPress={() => router.push(`/analytics?propertyId=${id}`)}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

function Cover({ cover }: { cover: NonNullable<PropertySummary['cover']> }) {
  return <Photo uri={useWorkPicture(cover, 800)} label="" color={cover.color} style={styles.cover} />;
}

const shortcuts = [
  { path: 'guidebook', label: 'Guidebook', icon: 'book-outline' },
  { path: 'arrival', label: 'Arrival', icon: 'key-outline' },
  { path: 'share', label: 'Share', icon: 'qr-code-outline' },
] as const satisfies { path: string; label: string; icon: IconName }[];

function ForGuests({ id }: { id: string }) {
  const { data } = useOutline(id);
  const step = data && nextStep(data);
  const drafts = useDraftNames();
  const unsaved = {
    guidebook: data?.pages.some((page) => page.type !== 'arrival' && pageHasDraft(drafts, page)),
    arrival: drafts.includes(draftNames.arrival(id)),
    share: false,
  };
  return (
    <>
      <Inline wrap style={styles.shortcuts}>
        {shortcuts.map(({ path, label, icon }) => (
          <Card key={path} onPress={() => router.push(`/properties/${id}/${path}`)} style={styles.shortcut}>
            <Icon name={icon} size={24} />
            <Text step="label" center>
              {label}
            </Text>
            {unsaved[path] && <DraftMark />}
          </Card>
        ))}
      </Inline>
      {step && (
        <Card>
          <Text tone="secondary">{step.why}</Text>
          <Button kind="main" label={step.label} onPress={() => router.push(`/properties/${id}/${step.path}`)} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.8, borderRadius: corners.card },
  shortcuts: { alignItems: 'stretch' },
  shortcut: {
    flex: 1,
    minWidth: 'auto',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
