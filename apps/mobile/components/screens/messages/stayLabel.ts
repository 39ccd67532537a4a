import dayjs from 'dayjs';

/** Guests give no name, so a stay is known by when it began. */
export const stayLabel = ({ openedAt, checkoutId }: { openedAt: string; checkoutId: string | null }) =>
  `Guest since ${dayjs(openedAt).format('MMM D')}${checkoutId ? ', checked out' : ''}`;
