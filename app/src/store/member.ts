import type { Me } from '@cab/core/auth/schema';
import type { Company } from '@cab/core/companies/schema';
import type { Member } from '@cab/core/staff/schema';
import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { formatFor, type Format } from '@cab/core/text/format';

/** Not a selector, so that a screen on its way out at sign-out never renders with nobody. */
export const MeContext = createContext<Me | null>(null);

function required<T>(value: T | null): T {
  if (value === null) throw new Error('This screen is for signed-in members.');
  return value;
}

export function useMe(): Me {
  return required(use(MeContext));
}

export function useMember(): Member {
  return required(useMe().member);
}

export function useCompany(): Company {
  return required(useMe().company);
}

// Intl's formatters are slow to make, so every row shares one set.
const sharedFormat = lruMemoize(formatFor);

export function useFormat(): Format {
  return sharedFormat(useCompany());
}
