import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { issueKindLabels } from '@guestbook/domain/issueWords';
import { momentLabel } from '@guestbook/domain/times';
import { Icon } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners } from '@/constants/tokens';
import type { ListedIssue } from '@/lib/hooks/issues';
import { useWorkPhotos } from '@/lib/hooks/workPhotos';

export const kindIcons = { damage: 'hammer-outline', maintenance: 'construct-outline' } as const;

export function IssuePills({ issue }: { issue: ListedIssue }) {
  return (
    <>
      {issue.status === 'resolved' ? (
        <Pill tone="good" icon="checkmark" label="Resolved" />
      ) : (
        issue.urgent && <Pill tone="bad" icon="warning" label="Urgent" />
      )}
      <Pill tone={issue.kind === 'damage' ? 'bad' : 'plain'} label={issueKindLabels[issue.kind]} />
      {issue.source === 'guest' && <Pill tone="active" label="From a guest" />}
      {issue.unsent && <Pill icon="cloud-upload-outline" label="Not sent yet" />}
    </>
  );
}

export function IssueRow({ issue, withProperty }: { issue: ListedIssue; withProperty?: boolean }) {
  const [photo] = useWorkPhotos(issue.media);
  const place = [withProperty && issue.propertyName, issue.room].filter(Boolean).join(' · ');
  return (
    <ListLine onPress={() => router.push(`/issues/${issue.id}`)}>
      {photo ? (
        <Photo uri={photo.smallUri ?? photo.uri} label="" color={photo.color} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.noPicture]}>
          <Icon name={kindIcons[issue.kind]} size={24} color={colors.secondary} />
        </View>
      )}
      <Column grow gap="xs">
        <Text step="row" numberOfLines={2}>
          {issue.description}
        </Text>
        {place ? <Text tone="plain">{place}</Text> : null}
        <Inline wrap gap="xs">
          <IssuePills issue={issue} />
        </Inline>
        <Text step="caption" tone="secondary">{`${issue.reporterName}, ${momentLabel(issue.createdAt)}`}</Text>
      </Column>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: corners.control },
  noPicture: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.quiet },
});
