import { Text } from '@/components/ui/Text';

/** Why the server would not take some of a guest's photos. */
export const RefusedPhotos = ({ photos }: { photos: { reason?: string }[] }) =>
  [...new Set(photos.flatMap(({ reason }) => reason ?? []))].map((reason) => (
    <Text key={reason} role="alert" tone="bad">
      {reason}
    </Text>
  ));
