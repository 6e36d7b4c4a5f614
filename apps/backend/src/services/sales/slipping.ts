import { isCatchAllId, isSlipping, type SlippingCustomer, slippingWindows, subtractAmounts } from '@msd/domain';

import { remembered } from '../remembered';

export const salesLostBy = ({ earlierSales, recentSales }: SlippingCustomer): number =>
  subtractAmounts(earlierSales, recentSales);

export const loadSlipping = remembered(['sales'], async (source) => {
  const { recent, before } = slippingWindows(source.today);
  const rows = await source.sales({ basis: 'accounts', by: ['customer', 'holderId'], ranges: [recent, before] });
  const recentSales = new Map(
    rows.filter(({ span }) => span === 0).map(({ customer, sums }) => [customer, sums.sales]),
  );
  return rows
    .filter(({ span, customer }) => span === 1 && !isCatchAllId(customer.id))
    .map(({ customer, holderId, sums }) => ({
      holderId,
      customer: {
        id: customer.id,
        name: customer.name,
        recentSales: recentSales.get(customer) ?? 0,
        earlierSales: sums.sales,
      },
    }))
    .filter(({ customer }) => isSlipping(customer));
});
