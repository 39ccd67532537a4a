import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Text as NativeText, StyleSheet } from 'react-native';
import { pageIcons } from '@guestbook/domain/pageTypes';
import { indexGuidebook, search, type Hit } from '@guestbook/domain/search';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { useLook } from '@/components/ui/look';
import { Screen } from '@/components/ui/Screen';
import { Column, Inline } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { useEveryPage, useGuidebook } from '@/lib/hooks/guidebook';
import { pathOfPage } from '../paths';
import { useGuestNavigation } from '../useGuestActions';

const COMMON_QUESTIONS = ['WiFi', 'Door', 'Parking', 'Check-out', 'Trash', 'Towels', 'Pets', 'Emergency'];

export function GuestSearch() {
  const { guidebook, online } = useGuidebook();
  const { home, open } = useGuestNavigation();
  const pages = useEveryPage();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const index = useMemo(() => indexGuidebook({ ...guidebook, pages }), [guidebook, pages]);
  const hits = useMemo(() => search(index, query), [index, query]);
  const suggestions = useMemo(() => COMMON_QUESTIONS.filter((word) => search(index, word).length > 0), [index]);
  const unsaved = online ? 0 : pages.filter(({ partial }) => partial).length;

  return (
    <Screen title="Search" subtitle={guidebook.property.name} back={home} scroll={false}>
      <Field
        label="Search the guidebook"
        hideLabel
        placeholder="What are you looking for?"
        hint={unsaved ? `Offline: ${plural(unsaved, 'page')} can be found only by title.` : undefined}
        exact
        autoFocus
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={hits}
        keyExtractor={({ page, title }) => `${page.id} ${title}`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
        renderItem={({ item }) => <Result hit={item} onPress={() => open(pathOfPage(item.page))} />}
        ListEmptyComponent={
          query ? (
            <Empty
              icon="search"
              title="Nothing found"
              detail="Try another word, or ask your host."
              action={{ kind: 'outline', label: 'Message your host', onPress: () => open('messages') }}
            />
          ) : (
            <Inline wrap>
              {suggestions.map((word) => (
                <Button key={word} label={word} onPress={() => setTyped(word)} />
              ))}
            </Inline>
          )
        }
      />
    </Screen>
  );
}

function Result({ hit: { page, title, passage }, onPress }: { hit: Hit; onPress(): void }) {
  const { accent, tint, font } = useLook();
  const [before, match, after] = passage;
  return (
    <Tap onPress={onPress} style={styles.result}>
      <Icon name={pageIcons[page.type]} size={22} color={accent} />
      <Column gap="hair" grow>
        <Text step="reading" bold>
          {title}
        </Text>
        {match || after ? (
          <Text tone="secondary" numberOfLines={3}>
            {before}
            <NativeText style={[styles.match, font(true), { backgroundColor: tint }]}>{match}</NativeText>
            {after}
          </Text>
        ) : null}
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingBottom: space.huge },
  result: { flexDirection: 'row', gap: space.md, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  match: { fontWeight: '700', color: colors.text },
});
