import { marked, passageAt, type Marked } from './passage';
import { firstPlace, termsOf, type Term } from './terms';
import type { Topic } from './topics';

export const QUERY_CHARS = 80;
const MOST_RESULTS = 30;
const WEIGHTS = [
  ['title', 4],
  ['also', 2],
  ['text', 1],
] as const;

export interface Result extends Pick<Topic, 'key' | 'page' | 'icon'> {
  title: Marked;
  passage: Marked;
}

/** 0 when the topic does not have the word. */
const weightIn = ({ folded }: Topic, term: Term) => WEIGHTS.find(([part]) => firstPlace(term, folded[part]))?.[1] ?? 0;

function resultOf(topic: Topic, terms: Term[]): Result {
  const { key, page, icon, title, text, folded } = topic;
  // A word that the title already shows tells less. For another name of the topic, the opening lines say the most.
  const inText = terms.filter((term) => firstPlace(term, folded.text) && !firstPlace(term, folded.also));
  const telling = inText.find((term) => !firstPlace(term, folded.title)) ?? inText[0];
  const place = telling && firstPlace(telling, folded.text)?.[0];
  return { key, page, icon, title: marked(title, terms), passage: marked(passageAt(text, place ?? 0), terms) };
}

/** The topics that have every word of the query, those named after it first. Undefined while it has no words. */
export function search(topics: Topic[], query: string): { results: Result[]; total: number } | undefined {
  const terms = termsOf(query.slice(0, QUERY_CHARS), (term) => topics.some((topic) => weightIn(topic, term)));
  if (terms.length === 0) return undefined;
  const found = topics
    .map((topic) => ({ topic, weights: terms.map((term) => weightIn(topic, term)) }))
    .filter(({ weights }) => !weights.includes(0))
    .map(({ topic, weights }) => ({ topic, score: weights.reduce<number>((sum, weight) => sum + weight, 0) }))
    .sort((one, other) => other.score - one.score);
  return { results: found.slice(0, MOST_RESULTS).map(({ topic }) => resultOf(topic, terms)), total: found.length };
}
