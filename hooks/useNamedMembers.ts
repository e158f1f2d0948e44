import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { type NamedMember, sortMembers } from '@/domain/classes/schoolClass';

import { usePseudonymFormatter } from './usePseudonymFormatter';

/** Adds the localised names and sorts by them. */
export function useNamedMembers(members: Schemas['ClassMember'][]): NamedMember[] {
  const { i18n } = useTranslation();
  const formatPseudonym = usePseudonymFormatter();
  const namedMembers = members.map((member) => ({
    ...member,
    name: formatPseudonym(member.pseudonym, member.pseudonymNumber),
  }));
  return sortMembers(namedMembers, i18n.language);
}
