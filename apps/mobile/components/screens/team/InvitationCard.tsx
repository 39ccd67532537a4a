import { StyleSheet } from 'react-native';
import { spacedCode } from '@guestbook/domain/codes';
import type { TeamMember } from '@guestbook/domain/contract/team';
import { momentLabel } from '@guestbook/domain/times';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import { QrCode } from '@/components/ui/QrCode';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { copyText, shareText } from '@/lib/device/share';
import { useUser } from '@/lib/hooks/session';
import { useRenewInvitation } from '@/lib/hooks/team';
import { LocalLinkNotice } from '../property/LocalLinkNotice';
import { hasExpired } from './memberStatus';

/** `quiet` gives up the screen's one main button, while there are changes to save. */
export function InvitationCard({ member, quiet }: { member: TeamMember; quiet: boolean }) {
  const { displayName } = useUser();
  const renewal = useRenewInvitation();
  const { id, inviteCode, inviteUrl, inviteExpiresAt } = member;
  if (!inviteCode || !inviteUrl || !inviteExpiresAt) return null;

  const kind = quiet ? 'outline' : 'main';
  const renew = () => renewal.mutateAsync(id).then(() => toast('New code ready'), toastError);
  const replace = async () => {
    const detail = 'The code, link and QR that you have shared stop working.';
    if (await confirm({ title: 'Renew this invitation?', detail, action: 'Make a new code' })) await renew();
  };
  const share = async () => {
    const message = `Join ${displayName}'s team on Guestbook: ${inviteUrl}`;
    if ((await shareText(message)) === 'copied') toast('Invitation copied');
  };

  if (hasExpired(member)) {
    return (
      <Card>
        <Empty
          icon="time-outline"
          title="This invitation has expired"
          detail="Renew it for a new code with the same role and properties."
          action={{ label: 'Renew invitation', kind, onPress: renew }}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <LocalLinkNotice url={inviteUrl} title="Their phone can't open this link yet" />
      <Column gap="sm" style={styles.centered}>
        <QrCode value={inviteUrl} size={184} label="QR code of the invitation" />
        <Text step="display" selectable center style={styles.code}>
          {spacedCode(inviteCode)}
        </Text>
        <Text tone="secondary" center>
          Have them scan this, or send the link. It works once, until {momentLabel(inviteExpiresAt)}.
        </Text>
      </Column>
      <Button kind={kind} icon="share-outline" label="Share invitation" onPress={() => share().catch(toastError)} />
      <Inline wrap style={styles.pair}>
        <Button
          label="Copy link"
          style={styles.half}
          onPress={() => copyText(inviteUrl).then(() => toast('Link copied'), toastError)}
        />
        <Button label="Renew" busy={renewal.isPending} style={styles.half} onPress={replace} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
  centered: { alignItems: 'center', paddingBottom: space.sm },
  code: { letterSpacing: 2 },
  pair: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: 110, minWidth: 'auto' },
});
