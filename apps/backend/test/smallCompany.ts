import type { ErpData } from './harness';

export const NOW = '2025-03-18T15:00:00.000Z';
export const minutesOn = (minutes: number) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

export const user = (username: string, role: string, branch_ids: string, salesperson_id?: string) => ({
  username,
  erp_user_code: username.toUpperCase(),
  name: `${username} Lee`,
  role,
  branch_ids,
  salesperson_id,
  email: `${username}@example.com`,
});

/** Chicago and Houston, with a manager and a salesperson each, and an owner. */
export const SMALL_COMPANY = {
  company: [{ name: 'Lakeside Metals', erp_version: '12', supports_password_reset: true }],
  branches: [
    { id: 'CHI', name: 'Chicago' },
    { id: 'HOU', name: 'Houston' },
  ],
  salespeople: [
    { id: 'S1', name: 'Sam Lee', branch_id: 'CHI' },
    { id: 'S2', name: 'Tia Lee', branch_id: 'HOU' },
  ],
  users: [
    user('owen', 'management', ''),
    user('mia', 'manager', 'CHI'),
    user('hal', 'manager', 'HOU'),
    user('sam', 'salesperson', 'CHI', 'S1'),
    user('tia', 'salesperson', 'HOU', 'S2'),
  ],
  customers: [
    { id: 'C1', name: 'Prairie Fabrication', branch_id: 'CHI', salesperson_id: 'S1' },
    { id: 'C2', name: 'Gulf Tank', branch_id: 'HOU', salesperson_id: 'S2' },
  ],
  sales_facts: [
    { date: '2025-03-10', type: 'invoice', branch_id: 'CHI', customer_id: 'C1', salesperson_id: 'S1', sales: 1000 },
    { date: '2025-03-11', type: 'invoice', branch_id: 'HOU', customer_id: 'C2', salesperson_id: 'S2', sales: 700 },
  ],
} satisfies ErpData;

export const note = (text: string, minutes = 0) => ({
  customerId: 'C1',
  text,
  createdAt: NOW,
  updatedAt: minutesOn(minutes),
});

export const target = (amount: number, minutes = 0, fields = {}) => ({
  scope: 'salesperson',
  scopeId: 'S1',
  month: '2025-03',
  amount,
  updatedAt: minutesOn(minutes),
  ...fields,
});
