import type { ReactElement } from 'react';

import { Screen, useScreenRead } from '../../frame';
import type { ScreenProps } from '../../navigation/routes';

import { CustomerProfile } from './components/CustomerProfile';

/** The top bar may cut a longer name short, so the header spells it out. */
const TOP_BAR_LETTERS = 36;

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactElement {
  const read = useScreenRead('customer', { id: route.params.id });
  return (
    <Screen title={read.data?.name ?? 'Customer 360'} read={read}>
      {(customer) => (
        <CustomerProfile key={customer.id} customer={customer} showsName={customer.name.length > TOP_BAR_LETTERS} />
      )}
    </Screen>
  );
}
