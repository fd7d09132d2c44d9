import { buildContact } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import {
  listContactsByDistance,
  listContactsInBounds,
} from './contactPositionRepository';

const BOUNDS = { south: 59, north: 61, west: 9, east: 11 };

async function createDatabaseWith(positionsByName) {
  const contacts = Object.entries(positionsByName).map(
    ([lastName, [lat, lng]]) => buildContact({ lastName, lat, lng }),
  );
  return (await createTestApp({ contacts })).database;
}

const listNames = contacts => contacts.map(contact => contact.lastName);

describe('listContactsInBounds', () => {
  it('omits contacts outside the bounds or without coordinates', async () => {
    const database = await createDatabaseWith({
      Inside: [60, 10],
      North: [62, 10],
      East: [60, 12],
      Unknown: [null, null],
    });

    expect(listNames(await listContactsInBounds(database, BOUNDS, 10))).toEqual(
      ['Inside'],
    );
  });

  it('returns one contact for a shared position', async () => {
    const database = await createDatabaseWith({
      Haddad: [60, 10],
      Tran: [60, 10],
    });

    expect(await listContactsInBounds(database, BOUNDS, 10)).toHaveLength(1);
  });

  it('keeps the contacts nearest to the center above the limit', async () => {
    const database = await createDatabaseWith({
      Edge: [59.1, 9.1],
      Center: [60, 10],
    });

    expect(listNames(await listContactsInBounds(database, BOUNDS, 1))).toEqual([
      'Center',
    ]);
  });

  it('includes both sides of the 180th meridian', async () => {
    const database = await createDatabaseWith({
      East: [60, -179],
      West: [60, 179],
      Far: [60, 0],
    });

    const contacts = await listContactsInBounds(
      database,
      { ...BOUNDS, west: 178, east: -178 },
      10,
    );

    expect(listNames(contacts).sort()).toEqual(['East', 'West']);
  });
});

describe('listContactsByDistance', () => {
  it('scales longitude by latitude when it picks the nearest', async () => {
    const database = await createDatabaseWith({
      North: [60.7, 10],
      East: [60, 11],
      Here: [60, 10],
    });

    const contacts = await listContactsByDistance(
      database,
      { lat: 60, lng: 10 },
      2,
    );

    expect(listNames(contacts)).toEqual(['Here', 'East']);
  });

  it('includes distant contacts when too few are near', async () => {
    const database = await createDatabaseWith({
      Antipode: [-60, -170],
      Here: [60, 10],
    });

    const contacts = await listContactsByDistance(
      database,
      { lat: 60, lng: 10 },
      2,
    );

    expect(listNames(contacts)).toEqual(['Here', 'Antipode']);
  });

  it('finds the nearest contact across the 180th meridian', async () => {
    const database = await createDatabaseWith({
      SameSide: [0, 179.98],
      OtherSide: [0, -179.999],
    });

    const contacts = await listContactsByDistance(
      database,
      { lat: 0, lng: 179.999 },
      1,
    );

    expect(listNames(contacts)).toEqual(['OtherSide']);
  });

  it('orders by name when origin is null', async () => {
    const database = await createDatabaseWith({
      Tran: [1, 1],
      Abe: [2, 2],
      Unknown: [null, null],
    });

    expect(listNames(await listContactsByDistance(database, null, 10))).toEqual(
      ['Abe', 'Tran'],
    );
  });
});
