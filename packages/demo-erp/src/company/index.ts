import { monthOf } from '@msd/domain';

import { dateOf, type Day, seasonOf, staffing, YEAR } from '../calendar';
import { type Picker, Random, Stream, weighted } from '../random';

import { type Customer, makeCustomers } from './customers';
import { makeParts, type Part } from './parts';
import { HISTORY_DAYS, type Scale, scaleFor } from './scale';
import { type Branch, makeStaff, type Staff } from './staff';

/** All that it takes to make the same company again. */
export interface Blueprint {
  seed: number;
  facts: number;
  firstDay: Day;
}

export interface Assortment {
  parts: Part[];
  pick: Picker<Part>;
}

/** Who sells what to whom. It follows from the blueprint alone, so it is rebuilt rather than read back. */
export interface Company extends Blueprint, Staff {
  scale: Scale;
  parts: Part[];
  customers: Customer[];
  pickCustomer: Picker<Customer>;
  partOf(id: string): Part;
  assortmentOf(branch: Branch): Assortment;
  /** The order lines to expect on that day. */
  linesOn(day: Day): number;
}

const YEARLY_GROWTH = 0.05;
const STOCKED_SHARE = 0.66;

function makeAssortment(parts: Part[], random: Random): Assortment {
  // Every branch carries the most common tenth.
  const stocked = parts.filter((_, rank) => rank < parts.length / 10 || random.chance(STOCKED_SHARE));
  return { parts: stocked, pick: weighted(stocked, ({ demand }) => demand * random.skewed(1)) };
}

export function makeCompany({ seed, facts, firstDay }: Blueprint): Company {
  const scale = scaleFor(facts);
  const staff = makeStaff(scale);
  const parts = makeParts(scale.parts);
  const customers = makeCustomers(scale.customers, staff, seed, firstDay);
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const assortments = new Map<Branch, Assortment>();

  const activity = (day: Day) =>
    staffing(day) * seasonOf(monthOf(dateOf(day))) * (1 + (YEARLY_GROWTH * (day - firstDay)) / YEAR);
  const history = Array.from({ length: HISTORY_DAYS }, (_, offset) => activity(firstDay + offset));
  const usualActivity = history.reduce((total, value) => total + value) / HISTORY_DAYS;

  return {
    seed,
    facts,
    firstDay,
    scale,
    ...staff,
    parts,
    customers,
    pickCustomer: weighted(customers, ({ frequency }) => frequency),
    partOf(id) {
      const part = partsById.get(id);
      if (!part) throw new Error(`The demo company has no part "${id}".`);
      return part;
    },
    assortmentOf(branch) {
      const assortment =
        assortments.get(branch) ??
        makeAssortment(parts, new Random(seed, Stream.Assortment, staff.branches.indexOf(branch)));
      assortments.set(branch, assortment);
      return assortment;
    },
    linesOn: (day) => (scale.linesPerDay * activity(day)) / usualActivity,
  };
}
