import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packagesApi, type Recipient } from './contract';
import { matchHouseholds } from './matching';
import { carrierOf, looksLikeTracking, tidyTracking } from './tracking';

function household(unitLabel: string, ...names: string[]): Recipient {
  return { unitId: unitLabel, tenancyId: names.join(), unitLabel, phase: 'current', names, reachable: true };
}

const households = [
  household('4B', 'Maya Chen', 'José O’Neil'),
  household('4BB', 'Ana Ruiz', 'Luis Ruiz'),
  household('7D', 'Wei Chen'),
  household('7D', 'Ida Berg'),
  household('12A', '李明'),
  household('9C', 'Søren Yılmaz', 'Łucja Weiß'),
];

test.each([
  ['4b', '4B', null],
  [' 4-B ', '4B', null],
  ['Apt. #4B', '4B', null],
  ['7d chen', '7D', 'Wei Chen'],
  ['Maya Chen, Unit 4-B', '4B', 'Maya Chen'],
  ['maya', '4B', 'Maya Chen'],
  ['CHEN, MAYA', '4B', 'Maya Chen'],
  ['jose oneil', '4B', 'José O’Neil'],
  ['ruiz', '4BB', null],
  ['ida', '7D', 'Ida Berg'],
  ['soren yilmaz', '9C', 'Søren Yılmaz'],
  ['LUCJA WEISS', '9C', 'Łucja Weiß'],
  ['李', '12A', '李明'],
])('"%s" surely means %s', (typed, unitLabel, addressee) => {
  expect(matchHouseholds(typed, households).sure).toMatchObject({ household: { unitLabel }, addressee });
});

test.each([
  ['7d', ['7D', '7D']],
  ['chen', ['4B', '7D']],
  ['12', ['12A']],
  ['9z', []],
  ['7d maya', []],
  [' - ', []],
])('"%s" leaves the choice to the desk', (typed, units) => {
  const { all, sure } = matchHouseholds(typed, households);
  expect(all.map(({ household }) => household.unitLabel)).toEqual(units);
  expect(sure).toBeUndefined();
});

test.each([
  ['1z 84e 2a7 03 1234 5678', 'UPS'],
  ['TBA304817265930', 'Amazon'],
  ['9400 1118 9930 4817 2659 30', 'USPS'],
  ['42011201\u001d9400111899304817265930', 'USPS'],
  ['EA304817265US', 'USPS'],
  ['9622001900001234567800794612345678', 'FedEx'],
  ['JJD014600003048172659', 'DHL'],
  ['304817265930', undefined],
  ['3048172659', undefined],
  ['9261290100130481726593', undefined],
  ['RB304817265GB', undefined],
])('the barcode %j suggests %s', (scanned, carrier) => {
  expect(looksLikeTracking(scanned)).toBe(true);
  expect(carrierOf(tidyTracking(scanned))).toBe(carrier);
});

test.each(['1204', '12-04 B', 'Whitfield'])('"%s" is not taken for a barcode', (typed) => {
  expect(looksLikeTracking(typed)).toBe(false);
});

test('whatever is scanned can be logged, and is stored as the desk saw it', () => {
  const scans = fc.oneof(
    fc.string({ unit: 'binary', size: 'large' }),
    fc.string({ unit: 'binary-ascii', size: 'large' }),
  );
  fc.assert(
    fc.property(scans, (scanned) => {
      const tidied = tidyTracking(scanned);
      expect(packagesApi.log.body.shape.trackingRef.parse(tidied)).toBe(tidied || null);
    }),
    { seed: 4 },
  );
});
