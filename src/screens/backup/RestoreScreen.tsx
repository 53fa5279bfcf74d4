import Page from '../../components/page/Page';

export default function RestoreScreen() {
  return <Page title="RestoreScreen" />;
}
