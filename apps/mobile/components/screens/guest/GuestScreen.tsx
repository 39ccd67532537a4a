import type { ComponentProps } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useGuidebook } from '@/lib/hooks/guidebook';

/** A screen of one guidebook, with the property's name under its title. */
export function GuestScreen(props: ComponentProps<typeof Screen>) {
  return <Screen subtitle={useGuidebook().guidebook.property.name} {...props} />;
}
