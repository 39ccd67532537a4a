import { Button } from '@/components/ui/Button';

interface Paged {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** The end of a paged list. */
export function MoreRows({ query }: { query: Paged }) {
  if (!query.hasNextPage) return null;
  return (
    <Button kind="link" label="Show older" busy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
  );
}
