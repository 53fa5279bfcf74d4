import { useNavigation } from '@react-navigation/native';
import Replace from 'lucide-react-native/icons/replace';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import type { DocumentWithStatus } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import DocumentReminder from '../reminder/DocumentReminder';
import DocumentPanes from '../shared/DocumentPanes';
import { useFileCheck } from '../shared/useFileCheck';
import FileRepair from './FileRepair';
import LinkActions from './LinkActions';
import { useFileActions } from './useFileActions';

/** The viewer, or the repair screen in its place while the file is missing. */
export default function OpenDocument(rated: DocumentWithStatus) {
  const { document, status } = rated;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const unchecked = useFileCheck(document);
  const { share, replace, remove } = useFileActions(document);

  if (unchecked) {
    return (
      <Page title={t('document.viewerTitle')}>
        <PageScroll>{unchecked}</PageScroll>
      </Page>
    );
  }

  const edit = (
    <Button
      kind="quiet"
      label={t('common.edit')}
      onPress={() =>
        navigation.navigate('DocumentEditor', { documentId: document.id })
      }
    />
  );
  const deletion = (
    <Button
      kind="destructive"
      glyph={Trash}
      label={t('common.delete')}
      onPress={remove}
    />
  );

  if (status === 'file_missing') {
    return (
      <Page title={t('document.repair.title')} action={edit}>
        <PageScroll>
          <FileRepair {...rated} onPick={replace} />
          <LinkActions document={document} />
          {deletion}
        </PageScroll>
      </Page>
    );
  }

  return (
    <Page
      title={t('document.viewerTitle')}
      action={
        <>
          <IconButton
            glyph={Share}
            label={t('document.share')}
            onPress={share}
          />
          {edit}
        </>
      }
    >
      <DocumentPanes {...rated}>
        <DocumentReminder document={document} />
        <LinkActions document={document} />
        <Button
          kind="outline"
          glyph={Replace}
          label={t('document.replace')}
          onPress={replace}
        />
        {deletion}
      </DocumentPanes>
    </Page>
  );
}
