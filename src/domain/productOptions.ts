import { getPeriod, isPeriodActive, type Destination } from './destinations';
import type { TicketType } from './enums';
import type { Fare } from './fares';
import type { IsoDate } from './isoDate';

type ProductIdentity = Pick<Fare, 'product' | 'period' | 'label'>;

/** One selectable product of a destination, with its fare per ticket type. */
export interface ProductOption extends ProductIdentity {
  key: string;
  faresByTicketType: Partial<Record<TicketType, Fare>>;
}

export function getProductKey({ product, period, label }: ProductIdentity): string {
  return product === 'custom' ? `${product}.${period}.${label ?? ''}` : `${product}.${period}`;
}

export function listProductOptions(fares: readonly Fare[]): ProductOption[] {
  const optionsByKey = new Map<string, ProductOption>();
  for (const fare of fares) {
    const key = getProductKey(fare);
    const option = optionsByKey.get(key) ?? {
      key,
      product: fare.product,
      period: fare.period,
      label: fare.label,
      faresByTicketType: {},
    };
    option.faresByTicketType[fare.ticketType] = fare;
    optionsByKey.set(key, option);
  }
  return [...optionsByKey.values()];
}

/**
 * Of the products valid on `date`: at a lift, the day ticket in winter and the round trip in summer;
 * elsewhere the duration that the pass covers; otherwise the first listed product.
 */
export function findDefaultProduct(
  options: readonly ProductOption[],
  destination: Destination,
  date: IsoDate,
): ProductOption | undefined {
  const activeOptions = options.filter((option) =>
    isPeriodActive(option.period, date, destination),
  );
  const liftProduct = getPeriod(date, destination) === 'winter' ? 'day_ticket' : 'round_trip';
  const preferredProduct =
    destination.category === 'lift' ? liftProduct : destination.catalog?.coveredProduct;
  return activeOptions.find((option) => option.product === preferredProduct) ?? activeOptions[0];
}

/** Youth, senior and other fall back to the adult fare; a child never does. */
export function findFare(
  option: ProductOption | undefined,
  ticketType: TicketType,
): Fare | undefined {
  return (
    option?.faresByTicketType[ticketType] ??
    (ticketType === 'child' ? undefined : option?.faresByTicketType.adult)
  );
}
