import { Notice } from '@/components/ui/Notice';
import { discardUpload, retryUpload, type Upload } from '@/lib/hooks/uploads';

/** Says why uploads failed, once for each cause. */
export function UploadFailures({ uploads, thing }: { uploads: Upload[]; thing: string }) {
  const causes = new Map(uploads.flatMap(({ failure }) => (failure ? [[failure.message, failure.passing]] : [])));
  return [...causes].map(([message, passing]) => {
    const failed = uploads.filter(({ failure }) => failure?.message === message);
    return (
      <Notice
        key={message}
        tone="bad"
        title={failed.length > 1 ? `${failed.length} ${thing}s were not uploaded` : `The ${thing} was not uploaded`}
        detail={message}
        action={
          passing
            ? { label: 'Retry', onPress: () => failed.forEach(retryUpload) }
            : { label: 'Dismiss', onPress: () => failed.forEach(({ id }) => discardUpload(id)) }
        }
      />
    );
  });
}
