export const staffConsole = String.raw`
-- Text as a search compares it: without case, accents or apostrophes. Plain ASCII takes the short way.
-- PL/pgSQL keeps its plan, where an SQL function would be planned anew in every query.
create function folded(text) returns text language plpgsql immutable strict parallel safe as $$ begin return
  replace(case when octet_length($1) = length($1) then lower($1 collate "C") collate "default" else
    replace(replace(replace(
      translate(lower(regexp_replace(normalize($1, nfkd), '[\u0300-\u036f\u200b-\u200f\u202a-\u202e]', '', 'g')),
        'øØłŁđĐðÐıÆŒ’ʼ', 'oollddddiæœ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
  end, '''', '');
end $$;
`;
