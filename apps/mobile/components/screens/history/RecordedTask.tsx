import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import type { Tick, Turnover } from '@guestbook/domain/contract/turnovers';
import { momentLabel } from '@guestbook/domain/times';
import { Icon } from '@/components/ui/Icon';
import { ListLine } from '@/components/ui/ListLine';
import { Pill } from '@/components/ui/Pill';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/tokens';
import { FieldPhotos } from '../turnover/FieldPhotos';
import { ReferencePhoto } from '../turnover/ReferencePhoto';

export interface TaskRecord extends Pick<ChecklistItem, 'id' | 'text' | 'referencePhoto'> {
  state: 'done' | 'late' | 'skipped' | 'open';
  lacksPhoto: boolean;
  ticks: Tick[];
  photos: Turnover['media'];
}

const marks = {
  done: { name: 'checkmark-circle', color: tones.good.text },
  late: { name: 'time-outline', color: colors.secondary },
  skipped: { name: 'close-circle', color: tones.attention.text },
  open: { name: 'ellipse-outline', color: colors.control },
} as const;

export function RecordedTask({ text, referencePhoto, state, lacksPhoto, ticks, photos }: TaskRecord) {
  return (
    <ListLine>
      <Icon {...marks[state]} size={22} />
      <Column grow gap="xs">
        <Text step="row">{text}</Text>
        {(state === 'skipped' || lacksPhoto) && (
          <Inline wrap gap="xs">
            {state === 'skipped' && <Pill tone="attention" label="Skipped" />}
            {lacksPhoto && <Pill tone="attention" label="Photo missing" />}
          </Inline>
        )}
        {ticks.map(({ authorName, at, receivedAt, checked, late }, index) => (
          <Inline key={index} wrap gap="xs">
            <Text tone="secondary">{`${checked ? '' : 'Unticked by '}${authorName}, ${momentLabel(at)}`}</Text>
            {late && <Pill label={`Late: arrived ${momentLabel(receivedAt)}`} />}
          </Inline>
        ))}
        {photos.length > 0 && (
          <Inline style={styles.photos}>
            {referencePhoto && <ReferencePhoto picture={referencePhoto} />}
            <View style={styles.fill}>
              <FieldPhotos media={photos} />
            </View>
          </Inline>
        )}
      </Column>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  photos: { alignItems: 'flex-start', marginTop: space.xs },
  fill: { flex: 1 },
});
