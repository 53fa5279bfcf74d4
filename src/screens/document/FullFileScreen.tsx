import { useTranslation } from 'react-i18next';
import Page from '../../components/page/Page';
import type { StackProps } from '../../types/routes';
import FileView from '../shared/FileView';

/** The file of the form beneath, on the whole screen. */
export default function FullFileScreen({ route }: StackProps<'FullFile'>) {
  const { file } = route.params;
  const { t } = useTranslation();
  return (
    <Page title={file.fileName}>
      <FileView
        file={file}
        label={file.fileName}
        failureText={t('document.file.cannotDisplay')}
      />
    </Page>
  );
}
