import type { Company } from '../contract/company';
import type { Unit } from '../contract/directory';
import { naturalOrder } from '../words/search';

type Registrant = Pick<Company, 'name' | 'address' | 'deaNumber'>;
type Place = Pick<Unit, 'id' | 'name' | 'address' | 'deaNumber'>;

export const COMPANY_LOCATION = '';

/** The units that share one DEA registration, and so one set of federal records. */
export interface RegisteredLocation extends Registrant {
  key: string;
  unitIds: string[];
}

export function locationKey(company: Registrant, deaNumber: string | null): string {
  const key = deaNumber?.toUpperCase();
  return !key || key === company.deaNumber?.toUpperCase() ? COMPANY_LOCATION : key;
}

/** The company's own location first. Another goes by the first of its units that has an address. */
export function registeredLocations(
  company: Registrant,
  units: Iterable<Place>,
): RegisteredLocation[] {
  const { name, address, deaNumber } = company;
  const own: RegisteredLocation = { key: COMPANY_LOCATION, name, address, deaNumber, unitIds: [] };
  const locations = new Map([[own.key, own]]);
  const addressedFirst = [...units].sort(
    (a, b) => Number(!a.address) - Number(!b.address) || naturalOrder(a.name, b.name),
  );
  for (const unit of addressedFirst) {
    const key = locationKey(company, unit.deaNumber);
    const location = locations.get(key) ?? {
      key,
      name: `${name}, ${unit.name}`,
      address: unit.address,
      deaNumber: key,
      unitIds: [],
    };
    location.unitIds.push(unit.id);
    locations.set(key, location);
  }
  return [...locations.values()];
}
