import type { WalletDocument } from '../../types/records';
import FileView from './FileView';

type Props = { document: WalletDocument; failureText: string };

export default function StoredFileView({ document, failureText }: Props) {
  return (
    <FileView
      file={document}
      label={document.title}
      failureText={failureText}
    />
  );
}
