import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageSection } from '../../components/page/PageSections';
import { splitRenewed } from '../../rules/documentOrder';
import type { Scope } from '../../rules/renewal';
import { useWallet } from '../../store/hooks';
import { selectToday } from '../../store/selectors/documents';
import type { DocumentWithStatus } from '../../types/records';

/** Splits a list into its current documents, in their order, and the "Renewed" section that ends it. */
export function useRenewedLast(
  documents: readonly DocumentWithStatus[],
  scope?: Scope,
) {
  const { t } = useTranslation();
  const today = useWallet(selectToday);
  return useMemo(() => {
    const { current, renewed } = splitRenewed(documents, today, scope);
    const renewedSection: PageSection<DocumentWithStatus> = {
      key: 'renewed',
      title: t('status.mark.renewed'),
      data: renewed,
    };
    return { current, renewedSection };
  }, [documents, scope, t, today]);
}
