import type { FakeCrm } from './FakeCrm.ts';
import { TERRITORY_PEOPLE } from './territory.ts';

export function seedTerritory(crm: FakeCrm): void {
  for (const person of TERRITORY_PEOPLE) {
    crm.addPerson(person);
  }
}
