import type { ReactElement } from 'react';

import { Screen, useScreenRead } from '../../frame';
import type { ScreenProps } from '../../navigation/routes';

import { OrderDetail } from './components/OrderDetail';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { orderNo } = route.params;
  return (
    <Screen title={`Order ${orderNo}`} read={useScreenRead('order', { orderNo })} needs="order_lines">
      {(order) => <OrderDetail order={order} />}
    </Screen>
  );
}
