import Page from '../../components/page/Page';

export default function ChecklistDetailScreen() {
  return <Page title="ChecklistDetailScreen" />;
}
