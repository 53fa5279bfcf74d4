import Page from '../../components/page/Page';

export default function BackupScreen() {
  return <Page title="BackupScreen" />;
}
