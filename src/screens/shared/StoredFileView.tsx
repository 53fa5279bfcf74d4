import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Waiting from '../../components/common/Waiting';
import FilePreview from '../../components/viewer/FilePreview';
import { useServices } from '../../store/hooks';
import type { WalletDocument } from '../../types/records';

type Props = { document: WalletDocument; failureText: string };

/** Draws a document's stored file. */
export default function StoredFileView({
  document: { fileHash, fileSize, mimeType, title },
  failureText,
}: Props) {
  const { t } = useTranslation();
  const { documents, documentFiles, report } = useServices();
  const [located, setLocated] = useState<{ fileHash: string; uri: string }>();

  useEffect(() => {
    const file = { fileHash, fileSize, mimeType };
    let wanted = true;
    const locating = documents.locate(file).then(
      address => {
        if (wanted) {
          setLocated({ fileHash, uri: address.uri });
        }
        return address;
      },
      // The file went between the check and now: the status follows, and this view is replaced.
      () => documentFiles.checkOne(file).catch(report),
    );
    return () => {
      wanted = false;
      locating.then(address => address?.release());
    };
  }, [documents, fileHash, fileSize, mimeType, report, documentFiles]);

  return located?.fileHash === fileHash ? (
    <FilePreview
      key={located.uri}
      uri={located.uri}
      mimeType={mimeType}
      label={title}
      failureText={failureText}
    />
  ) : (
    <Waiting label={t('document.check.one.running')} />
  );
}
