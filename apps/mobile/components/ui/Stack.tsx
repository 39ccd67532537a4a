import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const direction = { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap={gap} style={[direction, style]} {...rest} />;
}
