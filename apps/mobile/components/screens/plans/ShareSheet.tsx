import { spacedCode } from '@guestbook/domain/codes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { toast, toastError } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { shareText } from '@/lib/device/share';
import { usePlanLink } from '@/lib/hooks/plans';

export function ShareSheet({ planId, onClose }: { planId: string; onClose(): void }) {
  const link = usePlanLink(planId);
  const url = link.data?.url;
  const share = (text: string) => shareText(text).then((how) => how === 'copied' && toast('Link copied'), toastError);
  return (
    <Sheet
      title="Share this plan"
      onClose={onClose}
      footer={url && <Button kind="main" icon="share-outline" label="Share link" onPress={() => share(url)} />}
    >
      <Text step="reading">
        Anyone with the link or code can read this plan and its notes. They see nothing else of your stay. Deleting the
        plan ends the link.
      </Text>
      <Loaded query={link}>
        {({ shareToken }) => (
          <Card>
            <Text step="display" center selectable>
              {spacedCode(shareToken)}
            </Text>
            <Text tone="secondary" center selectable>
              {url}
            </Text>
            <Text step="caption" tone="secondary" center>
              The code goes under “I&apos;m a guest”, then “Open a shared plan”.
            </Text>
          </Card>
        )}
      </Loaded>
    </Sheet>
  );
}
