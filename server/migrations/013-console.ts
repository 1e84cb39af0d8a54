export const staffConsole = String.raw`
-- Text as a search compares it: without case, accents or apostrophes. Plain ASCII takes the short way.
create function folded(text) returns text language sql immutable parallel safe return
  replace(case when octet_length($1) = length($1) then lower($1) else
    replace(replace(replace(
      translate(lower(regexp_replace(normalize($1, nfkd), '[\u0300-\u036f\u200b-\u200f\u202a-\u202e]', '', 'g')),
        'øØłŁđĐðÐıÆŒ’ʼ', 'oollddddiæœ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
  end, '''', '');
`;
