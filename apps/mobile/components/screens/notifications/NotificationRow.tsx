import { StyleSheet, View } from 'react-native';
import type { Notification } from '@guestbook/domain/contract/notifications';
import type { NotificationKind } from '@guestbook/domain/notifications';
import { momentLabel } from '@guestbook/domain/times';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, corners, space, tones, type Tone } from '@/constants/tokens';

const looks: Record<NotificationKind, [IconName, Tone]> = {
  message: ['chatbubble-outline', 'active'],
  checkout_submitted: ['exit-outline', 'attention'],
  job_assigned: ['person-add-outline', 'active'],
  cleaning_started: ['play-outline', 'active'],
  turnover_submitted: ['checkmark-done-outline', 'good'],
  turnover_reset: ['refresh-outline', 'attention'],
  turnover_note: ['create-outline', 'plain'],
  issue_created: ['construct-outline', 'bad'],
  issue_note: ['create-outline', 'plain'],
  property_updated: ['home-outline', 'plain'],
};

export function NotificationRow({ item, onPress }: { item: Notification; onPress(): void }) {
  const [icon, tone] = looks[item.kind];
  const unread = !item.readAt;
  const where = `${item.propertyName} · ${momentLabel(item.createdAt)}`;
  return (
    <ListLine spoken={[unread && 'Unread', item.title, item.text, where].filter(Boolean).join('. ')} onPress={onPress}>
      <View style={[styles.disc, { backgroundColor: tones[tone].fill, borderColor: tones[tone].line }]}>
        <Icon name={icon} size={18} color={tones[tone].text} />
      </View>
      <Column gap="hair" grow>
        <Text step="row" style={!unread && styles.read}>
          {item.title}
        </Text>
        {item.text ? (
          <Text color={colors.secondaryOnFill} numberOfLines={2}>
            {item.text}
          </Text>
        ) : null}
        <Text step="caption" tone="secondary">
          {where}
        </Text>
      </Column>
      <View style={[styles.dot, unread && styles.unread]} />
    </ListLine>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderRadius: corners.round, borderWidth: 1 },
  read: { fontWeight: '400' },
  dot: { width: 10, height: 10, marginTop: space.xs, borderRadius: corners.round },
  unread: { backgroundColor: colors.link },
});
