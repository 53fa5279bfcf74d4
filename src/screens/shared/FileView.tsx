import { useEffect, useState, type ComponentProps } from 'react';
import FilePreview from '../../components/viewer/FilePreview';
import { storedPath } from '../../rules/fileNames';
import { useServices } from '../../store/hooks';
import type { FileFacts, StagedFile } from '../../types/records';

type Props = { file: FileFacts | StagedFile } & Omit<
  ComponentProps<typeof FilePreview>,
  'uri' | 'mimeType'
>;

function LocatedFile({ file, ...display }: Props) {
  const { documents, documentFiles, intake, report } = useServices();
  const [uri, setUri] = useState<string | null>();
  const { fileHash, fileSize, mimeType } = file;
  const stagedPath = 'path' in file ? file.path : undefined;

  useEffect(() => {
    const stored = { fileHash, fileSize, mimeType };
    const locating = (
      stagedPath ? intake.locate(stagedPath) : documents.locate(stored)
    ).then(
      address => {
        setUri(address.uri);
        return address;
      },
      () => {
        setUri(null);
        if (!stagedPath) {
          // The file went after its last check, so its status must follow.
          documentFiles.checkOne(stored).catch(report);
        }
      },
    );
    return () => {
      locating.then(address => address?.release());
    };
  }, [
    documentFiles,
    documents,
    fileHash,
    fileSize,
    intake,
    mimeType,
    report,
    stagedPath,
  ]);

  return <FilePreview {...display} uri={uri} mimeType={mimeType} />;
}

/** Draws a stored or a staged file, and fills its parent. */
export default function FileView(props: Props) {
  const { file } = props;
  const path = 'path' in file ? file.path : storedPath(file);
  return <LocatedFile key={path} {...props} />;
}
