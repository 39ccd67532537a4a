import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/tokens';

export function SaveLine({ saved, children }: { saved: boolean; children: string }) {
  return (
    <Inline gap="xs" style={styles.line}>
      <Icon
        name={saved ? 'checkmark-circle' : 'cloud-download-outline'}
        size={16}
        color={saved ? tones.good.text : colors.secondary}
      />
      <Text step="caption" tone="secondary">
        {children}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 20 } });
