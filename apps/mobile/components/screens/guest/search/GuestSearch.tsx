import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, Text as NativeText, StyleSheet } from 'react-native';
import { needsConnection } from '@guestbook/domain/guidebook';
import type { Marked } from '@guestbook/domain/search/passage';
import { QUERY_CHARS, search, type Result } from '@guestbook/domain/search/search';
import { topicsOf } from '@guestbook/domain/search/topics';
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
  const query = useDeferredValue(typed);
  const topics = useMemo(() => topicsOf({ ...guidebook, pages }), [guidebook, pages]);
  const found = useMemo(() => search(topics, query), [topics, query]);
  const suggestions = useMemo(() => COMMON_QUESTIONS.filter((word) => search(topics, word)?.total), [topics]);
  const unsaved = online ? 0 : pages.filter(needsConnection).length;

  return (
    <Screen title="Search" subtitle={guidebook.property.name} back={home} scroll={false}>
      <Field
        label="Search the guidebook"
        hideLabel
        placeholder="WiFi, parking…"
        hint={unsaved ? `Offline: ${plural(unsaved, 'page')} can be found only by title.` : undefined}
        exact
        autoFocus
        returnKeyType="search"
        clearButtonMode="while-editing"
        maxLength={QUERY_CHARS}
        value={typed}
        onChangeText={setTyped}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {!found && suggestions.length === 0 ? (
          <Empty icon="search" title="Search every page" detail="Results appear as you type." />
        ) : !found ? (
          <Inline wrap>
            {suggestions.map((word) => (
              <Button key={word} label={word} onPress={() => setTyped(word)} />
            ))}
          </Inline>
        ) : found.total === 0 ? (
          <Empty
            icon="search"
            title="Nothing found"
            detail="Try another word, or ask your host."
            action={{ kind: 'outline', label: 'Message your host', onPress: () => open('messages') }}
          />
        ) : (
          <Text role="status" step="caption" tone="secondary">
            {found.total > found.results.length && `The best ${found.results.length} of `}
            {plural(found.total, 'result')}
          </Text>
        )}
        {found?.results.map((result) => (
          <ResultRow key={result.key} result={result} onPress={() => open(pathOfPage(result.page))} />
        ))}
      </ScrollView>
    </Screen>
  );
}

function Highlighted({ pieces }: { pieces: Marked }) {
  const { tint, font } = useLook();
  return pieces.map(({ text, found }, index) =>
    found ? (
      <NativeText key={index} style={[styles.match, font(true), { backgroundColor: tint }]}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

function ResultRow({ result: { icon, title, passage }, onPress }: { result: Result; onPress(): void }) {
  const { accent } = useLook();
  return (
    <Tap onPress={onPress} style={styles.result}>
      <Icon name={icon} size={22} color={accent} />
      <Column gap="hair" grow>
        <Text step="reading" bold>
          <Highlighted pieces={title} />
        </Text>
        {passage.length > 0 && (
          <Text tone="secondary" numberOfLines={3}>
            <Highlighted pieces={passage} />
          </Text>
        )}
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingBottom: space.huge },
  result: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  match: { fontWeight: '700', color: colors.text },
});
