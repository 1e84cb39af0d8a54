import { plainText } from '@resident/domain/features/community/rules';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { notBlocked } from './fragments';

const word = /[\p{L}\p{N}]{1,40}/gu;

/** Letters and digits only, so a word needs no quoting. Ideographs are written without spaces, so each is one. */
export function wordsOf(text: string): string[] {
  return [
    ...new Set(
      plainText(text)
        .replace(/\p{Ideographic}/gu, ' $& ')
        .match(word),
    ),
  ];
}

// Each word is indexed behind the start of its building's id, so a common one costs no more as the portfolio grows.
const scopeOf = (buildingId: string): RawBuilder<string> => sql`left(${sql.ref(buildingId)}::text, 6)`;

export function indexed(text: string, buildingId: string): RawBuilder<string> {
  return sql`array_to_tsvector(array(select ${scopeOf(buildingId)} || word from unnest(${wordsOf(text)}::text[]) word))`;
}

/** Whether a message of conversation `c` has words that begin with each of these, given with spaces between. */
export function mentions(words: Expression<string>): RawBuilder<SqlBool> {
  const sought = sql`(
    select string_agg(${scopeOf('actor.buildingId')} || word || ':*', ' & ')::tsquery
    from unnest(string_to_array(${words}, ' ')) word)`;
  return sql`c.id = any(array(
    select distinct m."conversationId" from messages m
    where m.words @@ ${sought} and m.state = 'visible' and ${notBlocked('m.userId')}))`;
}
