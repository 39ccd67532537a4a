import { StyleSheet } from 'react-native';
import { issueKindLabels, issueKinds, type IssueKind } from '@guestbook/domain/issueWords';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';
import { kindIcons } from './IssueRow';

const examples = { damage: 'Broken or missing', maintenance: 'Stopped working' };

export function KindChoice({ value, onChange }: { value: IssueKind | undefined; onChange(kind: IssueKind): void }) {
  return (
    <Inline wrap role="radiogroup" aria-label="Kind of issue" style={styles.kinds}>
      {issueKinds.map((kind) => (
        <Tap
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.kind, kind === value && styles.chosen]}
        >
          <Icon name={kindIcons[kind]} size={24} />
          <Text step="row">{issueKindLabels[kind]}</Text>
          <Text step="caption" tone="plain">
            {examples[kind]}
          </Text>
        </Tap>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  kinds: { alignItems: 'stretch' },
  kind: {
    flexGrow: 1,
    minWidth: '48%',
    justifyContent: 'flex-start',
    gap: space.hair,
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.control,
  },
  chosen: { backgroundColor: colors.linkTint, borderColor: colors.link },
});
