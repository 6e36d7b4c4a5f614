import type { ReactElement } from 'react';

import { type LargeDocument, marginPercent } from '@msd/domain';
import { Card, type Column, EmptyState, NotConnected, Table, useFormat } from '@msd/ui';

import { CustomerLink } from '../../../frame';

interface LargestDocumentsProps {
  kind: 'bookings' | 'invoices';
  /** Null where the ERP has none of this kind. */
  documents: LargeDocument[] | null;
}

export function LargestDocuments({ kind, documents }: LargestDocumentsProps): ReactElement {
  const format = useFormat();
  const title = `Largest ${kind}`;
  const columns: Column<LargeDocument>[] = [
    {
      title: 'Customer',
      cell: ({ customer }) => <CustomerLink customer={customer} numberOfLines={2} />,
      caption: ({ documentNo }) => documentNo && `${kind === 'bookings' ? 'Order' : 'Invoice'} ${documentNo}`,
    },
    { title: 'Amount', numeric: true, strong: true, grow: 0, cell: ({ sales }) => format.money(sales) },
  ];
  if (documents?.some(({ cost }) => cost !== null)) {
    columns.push({ title: 'Margin', numeric: true, grow: 0, cell: (row) => format.percent(marginPercent(row)) });
  }
  return (
    <Card title={title}>
      {documents ? (
        <Table
          plain
          label={title}
          columns={columns}
          rows={documents}
          rowKey={({ documentNo, customer }) => `${documentNo} ${customer.id}`}
          empty={<EmptyState compact title={`No ${kind} yet`} />}
        />
      ) : (
        <NotConnected compact what={kind} />
      )}
    </Card>
  );
}
