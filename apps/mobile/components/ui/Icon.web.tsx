import { colors } from '@/constants/tokens';
import type { IconName } from './Icon';

/** The build has each script add the shapes of the icons that it names. */
const scope = globalThis as { iconShapes?: Record<string, { __html: string }> };

/** Drawn in place, so that the first response has its icons and no screen waits for the 185 kB font. */
export function Icon({ name, size = 20, color = colors.main }: { name: IconName; size?: number; color?: string }) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 512 512"
      fill="currentColor"
      style={{ color, flexShrink: 0, position: 'relative' }}
      dangerouslySetInnerHTML={scope.iconShapes?.[name]}
    />
  );
}
