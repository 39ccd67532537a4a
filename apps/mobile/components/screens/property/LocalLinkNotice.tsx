import { Notice } from '@/components/ui/Notice';

const LOCAL_LINK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

/** Warns of a link that only the server's own computer can open. */
export function LocalLinkNotice({ url, title }: { url: string; title: string }) {
  if (!LOCAL_LINK.test(url)) return null;
  const detail =
    'It works only on the computer that runs Guestbook. Give the server a public address before you share it.';
  return <Notice tone="attention" title={title} detail={detail} />;
}
