import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { allows, phaseOf } from '@guestbook/domain/turnoverRules';
import { openingCause } from '@guestbook/domain/turnoverWords';
import { plural } from '@guestbook/domain/words';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';
import { useWorkPicture } from '@/lib/hooks/workPhotos';
import type { PropertyRow } from '@/lib/hooks/workspace';
import { issueCount } from '../issues/issueCount';
import { Fact, StatusPills, TaskProgress, WhoAndWhen } from '../turnover/Standing';

function Cover({ cover }: Pick<PropertyRow, 'cover'>) {
  const uri = useWorkPicture(cover, 320);
  if (cover) return <Photo uri={uri} label="" color={cover.color} style={styles.cover} />;
  return (
    <View style={[styles.cover, styles.noCover]}>
      <Icon name="home-outline" size={26} color={colors.secondary} />
    </View>
  );
}

export const PropertyCard = memo(function PropertyCard({ property, now }: { property: PropertyRow; now: number }) {
  const { id, turnover, openIssues, urgentIssues, unreadMessages, photosUploading } = property;
  const open = () => router.push(property.access.isOwner ? `/properties/${id}` : `/properties/${id}/turnover`);
  return (
    <Card onPress={open} style={styles.card}>
      <Inline gap="md" style={styles.top}>
        <Cover cover={property.cover} />
        <Column grow gap="xs">
          <Text step="reading" bold numberOfLines={2}>
            {property.name}
          </Text>
          <Inline wrap gap="xs">
            <StatusPills turnover={turnover} unsent={property.submitUnsent} />
          </Inline>
          <WhoAndWhen turnover={turnover} now={now} />
          {turnover.openedBy === 'reset' && allows(turnover, 'change') && (
            <Fact
              icon="refresh"
              text={`${openingCause(turnover)}${turnover.checkoutAt ? ', then a guest checked out' : ''}`}
            />
          )}
        </Column>
      </Inline>
      {(phaseOf(turnover) === 'running' || turnover.incomplete) && (
        <TaskProgress done={property.checkedCount} of={property.itemCount} />
      )}
      {openIssues + unreadMessages + photosUploading > 0 && (
        <Inline wrap gap="md" style={styles.extras}>
          {openIssues > 0 && (
            <Fact
              icon={urgentIssues ? 'warning' : 'construct-outline'}
              tone={urgentIssues ? 'bad' : 'plain'}
              text={issueCount(openIssues, urgentIssues)}
            />
          )}
          {unreadMessages > 0 && (
            <Fact icon="chatbubble-outline" tone="active" text={plural(unreadMessages, 'unread message')} />
          )}
          {photosUploading > 0 && (
            <Fact icon="cloud-upload-outline" text={`${plural(photosUploading, 'turnover photo')} on the way`} />
          )}
        </Inline>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  top: { alignItems: 'flex-start' },
  cover: { width: 76, height: 76, borderRadius: corners.control },
  noCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.quiet },
  extras: { rowGap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
});
