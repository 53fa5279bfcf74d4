import Page from '../../components/page/Page';

export default function ChecklistRunScreen() {
  return <Page title="ChecklistRunScreen" />;
}
