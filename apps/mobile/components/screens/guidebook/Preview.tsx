import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { colors, sizes, space } from '@/constants/tokens';
import { GuidebookContext, previewOf } from '@/lib/hooks/guidebook';
import { usePreview } from '@/lib/hooks/pages';
import { GuestArrival } from '../guest/arrival/GuestArrival';
import { GuestHome } from '../guest/home/GuestHome';
import { PageScreen } from '../guest/page/GuestPage';
import { GuestSearch } from '../guest/search/GuestSearch';
import { AwaitingRecord } from '../property/EditorScreen';

function screenAt(path: string) {
  if (path === 'arrival') return <GuestArrival />;
  if (path === 'search') return <GuestSearch />;
  return <PageScreen pageId={path.replace('pages/', '')} />;
}

/** The guests' own screens, with no stay behind them: nothing is saved or counted. */
export function Preview() {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const query = usePreview(id);
  const { data } = query;
  const source = useMemo(() => data && previewOf(data), [data]);
  const { top } = useSafeAreaInsets();
  const back = `/properties/${id}` as const;
  if (!data) return <AwaitingRecord title="Preview" back={back} query={query} />;
  return (
    <View style={styles.screen}>
      {!at && (
        <Inline role="banner" style={[styles.banner, { paddingTop: top }]}>
          <Text step="label">Preview as a guest</Text>
          <Button kind="link" label="Done" onPress={() => goBack(back)} />
        </Inline>
      )}
      <GuidebookContext value={source}>
        <ThemeScope themeColor={data.property.themeColor} themeFont={data.property.themeFont}>
          {at ? screenAt(at) : <GuestHome />}
        </ThemeScope>
      </GuidebookContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  banner: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
});
