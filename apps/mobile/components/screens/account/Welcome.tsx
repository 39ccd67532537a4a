import { Redirect, router } from 'expo-router';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { useSession } from '@/lib/hooks/session';
import { useSavedGuidebooks } from '@/lib/hooks/visits';

export function Welcome() {
  const { known, session } = useSession();
  const saved = useSavedGuidebooks();
  if (!known || !saved) return null;
  if (session) return <Redirect href="/home" />;
  if (saved[0]) return <Redirect href={`/g/${saved[0].code}`} />;
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column style={styles.intro}>
          <Image source={mark} accessibilityLabel="" alt="" style={styles.mark} />
          <Text step="display" heading={1} center>
            Guestbook
          </Text>
          <Text step="reading" tone="secondary" center>
            The door code, the WiFi and everything else about the place. Even with no signal.
          </Text>
        </Column>
        <Column>
          <Button kind="main" icon="qr-code-outline" label="I'm a guest" onPress={() => router.push('/code')} />
          <Button label="Host or team sign-in" onPress={() => router.push('/sign-in')} />
          <Column gap="hair">
            <Button kind="link" label="New host? Start here" onPress={() => router.push('/sign-up')} />
            <Button kind="link" label="Invited to a team? Enter your code" onPress={() => router.push('/join')} />
          </Column>
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.huge,
    padding: space.xxl,
  },
  intro: { alignItems: 'center' },
  mark: { width: 88, height: 88 },
});
