import type { EventDetails } from '../../contract/events';
import type { Hearing } from '../hearing';
import { found } from '../refusals';

/** Copied into the event, so that editing the vendor does not change earlier federal records. */
export function getVendorDetails({ facts }: Hearing, vendorId: string | null): EventDetails {
  if (!vendorId) return {};
  const { name, registrationNo, address } = found(facts.vendors.get(vendorId), 'vendor');
  return {
    vendorId,
    vendorName: name,
    vendorRegistrationNo: registrationNo,
    vendorAddress: address || undefined,
  };
}
