import { useTranslation } from 'react-i18next';

import { type Pseudonym, splitPseudonym } from '@/domain/pseudonyms';

/** The formatter appends `pseudonymNumber` from 2 on, as in "Flinker Fuchs 2". */
export function usePseudonymFormatter(): (
  pseudonym: Pseudonym,
  pseudonymNumber?: number,
) => string {
  const { t } = useTranslation('pseudonyms');
  return (pseudonym, pseudonymNumber = 1) => {
    const { adjectiveId, animalId } = splitPseudonym(pseudonym);
    const name = t(`animals.${animalId}`, { adjective: t(`adjectives.${adjectiveId}`) });
    return pseudonymNumber > 1 ? `${name} ${pseudonymNumber}` : name;
  };
}
