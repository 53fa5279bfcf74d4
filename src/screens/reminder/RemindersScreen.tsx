import Page from '../../components/page/Page';

export default function RemindersScreen() {
  return <Page title="RemindersScreen" />;
}
