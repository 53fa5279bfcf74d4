import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SectionList } from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import Page from '../../components/page/Page';
import PageSections, {
  type PageSection,
} from '../../components/page/PageSections';
import SectionHeading from '../../components/page/SectionHeading';
import { useWallet } from '../../store/hooks';
import { selectDocuments } from '../../store/selectors/documents';
import type { DocumentWithStatus } from '../../types/records';
import type { DocumentFilter, TabProps } from '../../types/routes';
import DocumentRow, { keyOfDocument } from '../shared/DocumentRow';
import { useRenewedLast } from '../shared/useRenewedLast';
import { useImport } from './useImport';

const FILTERS: readonly DocumentFilter[] = [
  'all',
  'valid',
  'expiring',
  'expired',
  'no_expiry',
  'file_missing',
];

export default function DocumentsScreen({
  navigation,
  route,
}: TabProps<'Documents'>) {
  const filter = route.params?.filter ?? 'all';
  const { t } = useTranslation();
  const list =
    useRef<SectionList<DocumentWithStatus, PageSection<DocumentWithStatus>>>(
      null,
    );
  const documents = useWallet(selectDocuments);
  const shown = useMemo(
    () =>
      filter === 'all'
        ? documents
        : documents.filter(({ status }) => status === filter),
    [filter, documents],
  );
  const { current, renewedSection } = useRenewedLast(shown);
  const add = { label: t('document.add'), glyph: Plus, onPress: useImport() };
  const setFilter = (chosen: DocumentFilter) =>
    navigation.setParams({ filter: chosen });

  // A count on Home can change the filter while the list is scrolled far down.
  useEffect(
    () =>
      list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false }),
    [filter],
  );

  // A leftover filter must not hide a document that was just added.
  const lastCount = useRef(documents.length);
  useEffect(() => {
    if (documents.length > lastCount.current && filter !== 'all') {
      navigation.setParams({ filter: 'all' });
    }
    lastCount.current = documents.length;
  }, [documents.length, filter, navigation]);

  return (
    <Page tab title={t('common.tabs.Documents')}>
      <PageSections
        ref={list}
        sections={[{ key: 'current', data: current }, renewedSection]}
        keyExtractor={keyOfDocument}
        renderRow={row => <DocumentRow {...row} />}
        header={
          documents.length > 0 && (
            <>
              <ChipGroup
                label={t('document.filters')}
                options={FILTERS.map(value => ({
                  value,
                  label: t(`status.filter.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
              <SectionHeading
                title={t('document.count', { count: shown.length })}
                action={<Button kind="flush" {...add} />}
              />
            </>
          )
        }
        blank={
          documents.length === 0 ? (
            <BlankSlate glyph={Files} title={t('document.empty')}>
              <Button {...add} />
            </BlankSlate>
          ) : (
            <BlankSlate glyph={Files} title={t('document.noMatchTitle')}>
              <Button
                kind="outline"
                label={t('document.showAll')}
                onPress={() => setFilter('all')}
              />
            </BlankSlate>
          )
        }
      />
    </Page>
  );
}
