import { colors } from '@/constants/tokens';
import type { IconName } from './Icon';

/** The build makes the sprite from the names that the source uses: a few kilobytes, where the font is 185. */
export function Icon({ name, size = 20, color = colors.main }: { name: IconName; size?: number; color?: string }) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      fill="currentColor"
      style={{ color, flexShrink: 0, position: 'relative' }}
    >
      <use href={`/icons.svg#${name}`} />
    </svg>
  );
}
