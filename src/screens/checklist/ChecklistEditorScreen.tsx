import Page from '../../components/page/Page';

export default function ChecklistEditorScreen() {
  return <Page title="ChecklistEditorScreen" />;
}
